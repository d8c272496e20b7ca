import { draftText } from './draftText';
import { findingFields } from './findingFields';
import { sheetFields } from './sheetFields';
import type { Difference } from '../../types/restore';
import type { ComparedFields, Kind, Records, Work } from '../../types/work';
import type { Localizer } from '../createLocalizer';
import { findingTitle } from '../findingTexts';
import { joinDistinct } from '../joinDistinct';
import { marksText, photoPosition } from '../photoFacts';
import { signatureText } from '../signatureTexts';
import { chartRowText } from '../wrenchFacts';

/** A record that differs from the backup is named from the phone's data, not from the file's. */
export interface DifferenceContext {
  phone: Work;
  turbineLabels: Map<string, string>;
}

export interface FieldText {
  label: string;
  /** A list has one text for each of its entries. */
  value: string | string[] | { imageUri: string } | null;
}

export interface DifferenceText {
  subject: string;
  onPhone: FieldText;
  inFile: FieldText;
}

interface KindTexts<K extends Kind> {
  subject: (record: Records[K]) => string;
  fields: Record<ComparedFields[K], (record: Records[K]) => FieldText>;
}

const NEVER_DIFFERS = { subject: () => '', fields: {} };

export function differenceText<K extends Kind>(
  { kind, field, onPhone, inFile }: Difference<K>,
  context: DifferenceContext,
  localizer: Localizer,
): DifferenceText {
  const { subject, fields }: KindTexts<K> = textsByKind(context, localizer)[kind];

  return {
    subject: subject(onPhone),
    onPhone: fields[field](onPhone),
    inFile: fields[field](inFile),
  };
}

function textsByKind(
  { phone, turbineLabels }: DifferenceContext,
  localizer: Localizer,
): { [K in Kind]: KindTexts<K> } {
  const { t, format } = localizer;
  const text = (label: string, value: FieldText['value']) => ({ label, value });

  function jobName(jobId: string): string {
    const job = phone.jobs.find(({ id }) => id === jobId);

    return joinDistinct(job?.title, job?.turbine.name);
  }

  function photoName({ id, jobId }: Records['photos']): string {
    const ofJob = phone.photos.filter((photo) => photo.jobId === jobId);
    const number = ofJob.findIndex((photo) => photo.id === id) + 1;

    return joinDistinct(t('photos.numbered', { number }), jobName(jobId));
  }

  /** An entry without wording is named by another of its finding, and one without its job by its turbine. */
  function findingName(entry: Records['findingEntries']): string {
    const { findingId, jobId } = entry;
    const entries = [entry, ...phone.findingEntries.filter((each) => each.findingId === findingId)];
    const worded = entries.find(({ description, damage }) => description || damage) ?? entry;
    const turbine = phone.findings.find(({ id }) => id === findingId)?.turbine;

    return joinDistinct(findingTitle(worded, localizer), jobName(jobId) || turbine?.name);
  }

  return {
    jobs: {
      subject: ({ id }) => jobName(id),
      fields: {
        title: (job) => text(t('jobForm.title'), job.title),
        taskType: (job) => text(t('jobForm.taskType'), t(`taskTypes.${job.taskType}`)),
        activity: ({ activity }) =>
          text(t('lmra.activity'), activity && t(`activities.${activity}`)),
        liftLimitMs: (job) => text(t('lmraForm.liftLimit'), format.speed(job.liftLimitMs)),
        date: (job) => text(t('jobForm.date'), format.weekdayAndDate(job.date)),
        customer: (job) => text(t('jobForm.customer'), job.customer),
        orderNumber: (job) => text(t('jobForm.orderNumber'), job.orderNumber),
        status: (job) => text(t('restore.fields.status'), t(`jobs.status.${job.status}`)),
        notes: (job) => text(t('jobs.notes'), job.notes),
        stateLeft: ({ stateLeft }) =>
          text(t('jobs.stateLeft'), stateLeft && t(`statesLeft.${stateLeft}`)),
      },
    },
    photos: {
      subject: photoName,
      fields: {
        caption: (photo) => text(t('photos.caption'), photo.caption),
        marks: (photo) => text(t('marks.title'), marksText(photo.marks, localizer)),
        lat: (photo) => text(t('restore.fields.position'), photoPosition(photo, localizer)),
      },
    },
    findings: NEVER_DIFFERS,
    findingEntries: {
      subject: findingName,
      fields: findingFields(localizer),
    },
    findingPhotos: NEVER_DIFFERS,
    serviceSheets: { subject: ({ jobId }) => jobName(jobId), fields: sheetFields(localizer) },
    lmras: NEVER_DIFFERS,
    reports: NEVER_DIFFERS,
    signatures: {
      subject: ({ jobId }) => jobName(jobId),
      fields: {
        signedAt: (signature) =>
          text(t(`signature.of.${signature.role}`), signatureText(signature, localizer)),
      },
    },
    lmraDrafts: {
      subject: ({ jobId }) => jobName(jobId),
      fields: { form: (draft) => text(t('restore.fields.draft'), draftText(draft, localizer)) },
    },
    heldPictures: NEVER_DIFFERS,
    favorites: NEVER_DIFFERS,
    siteNotes: {
      subject: ({ turbineId }) => turbineLabels.get(turbineId) ?? turbineId,
      fields: { text: (note) => text(t(`siteNotes.fields.${note.field}`), note.text) },
    },
    wrenches: {
      subject: ({ name }) => name,
      fields: {
        name: (wrench) => text(t('wrenches.name'), wrench.name),
        calibratedUntil: ({ calibratedUntil }) =>
          text(t('calibration.label'), calibratedUntil && format.date(calibratedUntil)),
        chart: (wrench) =>
          text(
            t('wrenches.chart'),
            wrench.chart.map((row) => chartRowText(wrench, row, localizer)).join('\n'),
          ),
      },
    },
    logos: {
      subject: () => t('settings.reports'),
      fields: { dataUrl: (logo) => text(t('settings.logo'), { imageUri: logo.dataUrl }) },
    },
  };
}
