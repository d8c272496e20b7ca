import type { SheetEntries, SheetList, SheetLists } from '../types/serviceSheet';

export function entriesOf<L extends SheetList>(sheet: SheetLists, list: L): SheetEntries[L][] {
  return sheet[list];
}
