import { EMPTY_DETAILS } from './emptyDetails';
import type { FindingDetails, FindingInput } from '../../types/finding';

/** A new finding starts with the component, blade and side of the last one. */
export function detailsAfter(last: FindingDetails | undefined): FindingDetails {
  const { component, blade, side } = last ?? EMPTY_DETAILS;

  return { ...EMPTY_DETAILS, component, blade, side };
}

/** On a blade, the kind of damage will do as the description. */
export function isDescribed({ description, component, damage }: FindingDetails): boolean {
  return description.trim() !== '' || (component === 'blade' && damage !== null);
}

/** A blank finding has at most a component, a blade and a side. */
export function isBlank({ details, photoIds }: FindingInput): boolean {
  const { severity, action, dueDate, radiusM, category } = details;

  return (
    !isDescribed(details) &&
    severity === 'minor' &&
    action.trim() === '' &&
    [dueDate, radiusM, category].every((value) => value === null) &&
    photoIds.length === 0
  );
}
