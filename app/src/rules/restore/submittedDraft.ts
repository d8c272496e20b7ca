import type { JobDraft, Lmra } from '../../types/lmra';
import { namedCrew } from '../lmra/crew';
import { parseReading } from '../lmra/wind';

/** A draft has become an LMRA if the LMRA has its activity, names, reading, answers and notes. */
export function wasSubmittedAs({ jobId, form }: JobDraft, lmra: Lmra): boolean {
  if (lmra.jobId !== jobId) return false;

  const replyTo = (id: string) => lmra.answers.find(({ questionId }) => questionId === id);
  const isKept = (typed: string, locked?: string) => ['', locked].includes(typed.trim());
  const gustMs = parseReading(form.reading.gust).value;

  return (
    (form.activity === null || form.activity === lmra.activity) &&
    namedCrew(form.crew).every((name) => lmra.crew.includes(name)) &&
    (gustMs === null || gustMs === lmra.reading?.gustMs) &&
    isKept(form.reading.note, lmra.windNote) &&
    Object.entries(form.answers).every(([id, answer]) => replyTo(id)?.answer === answer) &&
    Object.entries(form.notes).every(([id, note]) => isKept(note, replyTo(id)?.note))
  );
}
