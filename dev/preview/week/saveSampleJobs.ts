import type { Turbine } from '@turmlog/contract';

import { turbineAt } from './farms';
import { saveSampleBolts } from './sampleBolts';
import { CUSTOMER_BY_FARM } from './sampleCrew';
import { DONE_JOBS, OPEN_JOBS } from './sampleJobs';
import { saveSampleFindings } from './saveSampleFindings';
import { saveSampleLmra } from './saveSampleLmra';
import { saveSamplePart } from './saveSamplePart';
import { saveSamplePhoto } from './saveSamplePhoto';
import { saveSampleSignatures } from './saveSampleSignatures';
import { saveSampleTime } from './saveSampleTime';
import type { WeekTools } from './types';
import { berlinDay, dayAfter } from '../../../app/src/rules/berlin';
import { DAY_MILLIS } from '../../../app/src/rules/time';
import { addJob } from '../../../app/src/storage/work/jobs';
import type { Job } from '../../../app/src/types/job';

const FIRST_ORDER_NUMBER = 133;

export async function saveSampleJobs(tools: WeekTools, farms: Turbine[][]): Promise<void> {
  const now = tools.now();

  for (const [index, sample] of [...DONE_JOBS, ...OPEN_JOBS].entries()) {
    const {
      day,
      at,
      times = [],
      parts = [],
      lmra,
      photos = [],
      findings,
      bolts,
      ...fields
    } = sample;
    const [farm] = at;
    // A past job was last changed on its day, and any other just now.
    const changedAt = new Date(now.getTime() + Math.min(day, 0) * DAY_MILLIS);
    const job: Job = {
      id: tools.newId(),
      turbine: turbineAt(farms, at),
      date: dayAfter(berlinDay(now), day),
      customer: CUSTOMER_BY_FARM[farm] ?? '',
      orderNumber: `A-${changedAt.getFullYear()}-0${FIRST_ORDER_NUMBER + index}`,
      status: DONE_JOBS.includes(sample) ? 'done' : 'open',
      liftLimitMs: null,
      notes: '',
      stateLeft: null,
      createdAt: changedAt.toISOString(),
      updatedAt: changedAt.toISOString(),
      ...fields,
    };

    await addJob(tools.workDb, job);
    for (const time of times) await saveSampleTime(tools, job, time);
    if (bolts) await saveSampleBolts(tools, job.id, bolts);
    for (const part of parts) await saveSamplePart(tools, job, part);
    if (lmra) await saveSampleLmra(tools, job, lmra);
    for (const photo of photos) await saveSamplePhoto(tools, job, photo);
    await saveSampleFindings(tools, job, findings);
    // The signatures come last, because a later change would outdate them.
    if (job.status === 'done') await saveSampleSignatures(tools, job);
  }
}
