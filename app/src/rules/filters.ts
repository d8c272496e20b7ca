import type { Filters, ManufacturerCount } from '../types/directory';

export const NO_FILTERS: Filters = { status: 'both', manufacturers: [] };

export function isFiltering({ status, manufacturers }: Filters): boolean {
  return status !== 'both' || manufacturers.length > 0;
}

/** Counts the turbines of the chosen manufacturers, or all turbines if none is chosen. */
export function countChosen(counts: ManufacturerCount[], chosen: string[]): number {
  return counts
    .filter(({ name }) => chosen.length === 0 || (name !== null && chosen.includes(name)))
    .reduce((sum, { count }) => sum + count, 0);
}
