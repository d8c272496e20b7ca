import type { JobDraft, Lmra } from '../../types/lmra';
import type { Photo } from '../../types/photo';
import type { Unfinished } from '../../types/restore';
import type { Work } from '../../types/work';
import { namedCrew } from '../lmra/crew';
import { parseReading } from '../lmra/wind';
import { parsePendingPhotoPath } from '../pendingPhotoName';

/** Finds the drafts and pending photos of `work` that have become LMRAs and photos in `other`. */
export function findSuperseded(work: Work, other: Work): Unfinished {
  const stillPending = new Set(other.heldPictures.map(({ filePath }) => filePath));

  return {
    lmraDrafts: work.lmraDrafts.filter((draft) =>
      other.lmras.some((lmra) => wasSubmittedAs(draft, lmra)),
    ),
    heldPictures: work.heldPictures.filter(
      ({ filePath }) =>
        !stillPending.has(filePath) && other.photos.some((photo) => wasSavedAs(filePath, photo)),
    ),
  };
}

function wasSavedAs(pendingPath: string, photo: Photo): boolean {
  const { jobId, takenAt } = parsePendingPhotoPath(pendingPath);

  return takenAt !== null && photo.jobId === jobId && photo.takenAt === takenAt;
}

/** The content is compared too, because a copy of the draft may have been continued on another phone. */
function wasSubmittedAs({ jobId, startedAt, form }: JobDraft, lmra: Lmra): boolean {
  if (lmra.jobId !== jobId || lmra.draftStartedAt !== startedAt) return false;

  const replyTo = (id: string) => lmra.answers.find(({ questionId }) => questionId === id);
  const isPreserved = (typed: string, locked?: string) => ['', locked].includes(typed.trim());
  const gustMs = parseReading(form.reading.gust).value;

  return (
    (form.activity === null || form.activity === lmra.activity) &&
    namedCrew(form.crew).every((name) => lmra.crew.includes(name)) &&
    (gustMs === null || gustMs === lmra.reading?.gustMs) &&
    isPreserved(form.reading.note, lmra.windNote) &&
    Object.entries(form.answers).every(([id, answer]) => replyTo(id)?.answer === answer) &&
    Object.entries(form.notes).every(([id, note]) => isPreserved(note, replyTo(id)?.note))
  );
}
