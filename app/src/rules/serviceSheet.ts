import type { ServiceSheet, SheetEntries, SheetList, SheetLists } from '../types/serviceSheet';

export function emptySheet(jobId: string): ServiceSheet {
  return { jobId, times: [], parts: [], bolts: [] };
}

export function entriesOf<L extends SheetList>(sheet: SheetLists, list: L): SheetEntries[L][] {
  return sheet[list];
}
