import type { FindingDetails, JobFinding } from '../types/finding';

/** A draft is what the form shows of a finding, whether or not it is saved yet. */
export type FindingDraft = Pick<JobFinding, 'id' | 'details' | 'photoIds'>;

/** A new finding starts with the component, blade and side of the last one. */
export function detailsAfter(last: FindingDetails | undefined): FindingDetails {
  return {
    component: last?.component ?? null,
    blade: last?.blade ?? null,
    side: last?.side ?? null,
    description: '',
    severity: 'minor',
    action: '',
    dueDate: null,
    radiusM: null,
    damage: null,
    category: null,
  };
}

/** On a blade, the kind of damage will do as the description. */
export function isDescribed({ description, component, damage }: FindingDetails): boolean {
  return description.trim() !== '' || (component === 'blade' && damage !== null);
}

/** A blank draft has at most a component, a blade and a side. */
export function isBlank({ details, photoIds }: FindingDraft): boolean {
  const { severity, action, dueDate, radiusM, category } = details;

  return (
    !isDescribed(details) &&
    severity === 'minor' &&
    action.trim() === '' &&
    [dueDate, radiusM, category].every((value) => value === null) &&
    photoIds.length === 0
  );
}
