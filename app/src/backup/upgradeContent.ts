import { z } from 'zod';

const format1Schema = z.looseObject({
  work: z.looseObject({
    jobs: z.array(z.looseObject({})),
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
  const logos = work.logo === null ? [] : [{ dataUrl: work.logo }];
  const lmraDrafts = work.lmraDrafts.map((draft) => ({ ...draft, startedAt: draft.touchedAt }));

  return { ...rest, work: { ...work, jobs, logos, lmraDrafts } };
}
