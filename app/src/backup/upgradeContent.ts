import { z } from 'zod';

import { EMPTY_DETAILS } from '../rules/findings/emptyDetails';
import { SEVERITIES } from '../types/finding';

const format1Schema = z.looseObject({
  work: z.looseObject({
    jobs: z.array(z.looseObject({})),
    photos: z.array(z.looseObject({ finding: z.enum(SEVERITIES).nullable(), addedAt: z.string() })),
    wrenches: z.array(z.looseObject({})),
    logo: z.string().nullable(),
    lmraDrafts: z.array(z.looseObject({ touchedAt: z.string() })),
  }),
});

/** Brings the records of a backup in the given format into the shape of the current one. */
export function upgradeContent(json: unknown, version: number): unknown {
  return version < 2 ? fromFormat1(json) : json;
}

/** The change times of format 1 need no step, because parsing drops any unknown field. */
function fromFormat1(json: unknown): unknown {
  const { work, ...rest } = format1Schema.parse(json);
  const jobs = work.jobs.map((job) => ({ ...job, activity: null, liftLimitMs: null }));
  const photos = work.photos.map((photo) => ({ ...photo, marks: [] }));
  const wrenches = work.wrenches.map((wrench) => ({ ...wrench, calibratedUntil: null }));
  const logos = work.logo === null ? [] : [{ dataUrl: work.logo }];
  const lmraDrafts = work.lmraDrafts.map((draft) => ({ ...draft, startedAt: draft.touchedAt }));

  return {
    ...rest,
    work: {
      ...work,
      jobs,
      photos,
      wrenches,
      logos,
      lmraDrafts,
      serviceSheets: [],
      signatures: [],
      ...findingsFromPhotos(work),
    },
  };
}

/** A finding takes its photo's id, as in the migration of `work.db`, so a restore doubles none. */
function findingsFromPhotos({ jobs, photos }: z.infer<typeof format1Schema>['work']): object {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const marked = photos.flatMap((photo) => {
    const job = jobsById.get(photo.jobId);

    return job && photo.finding ? { photo, job } : [];
  });

  return {
    findings: marked.map(({ photo, job }) => ({ id: photo.id, turbine: job.turbine })),
    findingEntries: marked.map(({ photo, job }) => ({
      ...EMPTY_DETAILS,
      findingId: photo.id,
      jobId: job.id,
      state: 'new',
      day: job.date,
      jobCreatedAt: job.createdAt,
      recordedOn: photo.addedAt.split('T')[0],
      description: photo.caption,
      severity: photo.finding,
    })),
    findingPhotos: marked.map(({ photo, job }) => ({
      findingId: photo.id,
      jobId: job.id,
      photoId: photo.id,
    })),
  };
}
