import { z } from 'zod';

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

/** A job finding is a finding as it stood in one job. */
export interface JobFinding {
  id: string;
  state: 'new' | 'stillThere' | 'fixed' | 'notChecked';
  details: FindingDetails;
  /** The finding was first made on this ISO day. */
  foundOn: string;
  /** The photos are those of this job. */
  photoIds: string[];
}
