import { z } from 'zod';

import { idSchema, storedTurbineSchema, timeSchema, type NamedTurbine } from './stored';

export const COMPONENTS = [
  'foundation',
  'tower',
  'ladder',
  'nacelle',
  'yaw',
  'driveTrain',
  'gearbox',
  'generator',
  'brake',
  'hub',
  'blade',
  'electrics',
  'safetyEquipment',
  'other',
] as const;

export const SEVERITIES = ['minor', 'major'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const BLADES = ['A', 'B', 'C'] as const;
export const BLADE_SIDES = ['leadingEdge', 'trailingEdge', 'suctionSide', 'pressureSide'] as const;
export const BLADE_DAMAGES = ['erosion', 'crack', 'delamination', 'lightning', 'other'] as const;
export const BLADE_CATEGORIES = [1, 2, 3, 4, 5] as const;

/** The fields from `blade` on count only where the component is a blade. */
export const findingDetailsSchema = z.object({
  component: z.enum(COMPONENTS).nullable(),
  description: z.string(),
  severity: z.enum(SEVERITIES),
  action: z.string(),
  dueDate: z.iso.date().nullable(),
  blade: z.enum(BLADES).nullable(),
  side: z.enum(BLADE_SIDES).nullable(),
  radiusM: z.number().nullable(),
  damage: z.enum(BLADE_DAMAGES).nullable(),
  category: z.literal(BLADE_CATEGORIES).nullable(),
});
export type FindingDetails = z.infer<typeof findingDetailsSchema>;

/** A finding belongs to a turbine. Its entries say what it is and whether it is open. */
export const findingSchema = z.object({ id: idSchema, turbine: storedTurbineSchema });
export type Finding = z.infer<typeof findingSchema>;

/** An entry is what one job said about a finding. */
export const findingEntrySchema = findingDetailsSchema.extend({
  findingId: idSchema,
  /** The job may have been deleted, or be on another phone. */
  jobId: idSchema,
  /** An entry that is taken back has no wording, and no list or report counts it. */
  state: z.enum(['new', 'stillThere', 'fixed', 'takenBack']),
  /** The day and `jobCreatedAt` place the entry among the turbine's jobs, also without its own. */
  day: z.iso.date(),
  jobCreatedAt: timeSchema,
  /** The state was entered on this day, by the phone's clock. */
  recordedOn: z.iso.date(),
});
export type FindingEntry = z.infer<typeof findingEntrySchema>;

/** This record attaches one of a job's photos to that job's entry. */
export const findingPhotoSchema = z.object({
  findingId: idSchema,
  jobId: idSchema,
  photoId: idSchema,
});
export type FindingPhoto = z.infer<typeof findingPhotoSchema>;

export type FindingCounts = Record<Exclude<FindingEntry['state'], 'takenBack'>, number>;

/** A job finding is a finding as it stood in one job. */
export const jobFindingSchema = z.object({
  id: idSchema,
  state: z.enum(['new', 'stillThere', 'fixed', 'notChecked']),
  details: findingDetailsSchema,
  /** The finding was first made on this day. */
  foundOn: z.iso.date(),
  /** The photos are those of this job. */
  photoIds: z.array(idSchema),
});
export type JobFinding = z.infer<typeof jobFindingSchema>;

/** The screens of a job also need to know what that job added to a finding. */
export interface EditableFinding extends JobFinding {
  /** This job made the finding, and may have fixed it too. */
  isFoundInJob: boolean;
  /** This job's details differ from those of the entry before. */
  isReworded: boolean;
}

export type FindingInput = Pick<JobFinding, 'id' | 'details' | 'photoIds'>;

export interface FindingCheck {
  id: string;
  /** Null takes the job's check back. */
  state: 'fixed' | 'stillThere' | null;
}

/** An open finding has the wording of its latest entry. */
export interface OpenFinding extends Pick<JobFinding, 'id' | 'details' | 'foundOn'> {
  /** If the saved turbine is damaged, its register number stands for its name. */
  turbine: NamedTurbine;
  /** This is the latest job on this phone that has an entry for the finding. */
  jobId: string | null;
}
