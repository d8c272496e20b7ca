import type { SavedSheet, SheetList } from '../../types/serviceSheet';
import type { TimeEntry } from '../../types/timeEntry';
import { boltLine } from '../boltTexts';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';
import { partLine } from '../partTexts';
import { timingText } from '../timeTexts';

type SheetFields = Record<SheetList, (sheet: SavedSheet) => { label: string; value: string[] }>;

/** The user chooses between two whole lists, so each shows all of its entries. */
export function sheetFields(localizer: Localizer): SheetFields {
  const listText = (list: SheetList, lines: string[] = []) => ({
    label: localizer.t(`restore.sheetLists.${list}`),
    value: lines.length > 0 ? lines : [localizer.t('restore.emptiedList')],
  });

  return {
    times: ({ times }) =>
      listText(
        'times',
        times?.map((entry) => timeLine(entry, localizer)),
      ),
    parts: ({ parts }) =>
      listText(
        'parts',
        parts?.map((part) => partLine(part, localizer)),
      ),
    bolts: ({ bolts }) =>
      listText(
        'bolts',
        bolts?.map((entry) => boltLine(entry, localizer)),
      ),
  };
}

function timeLine(entry: TimeEntry, localizer: Localizer): string {
  return joinDistinct(
    localizer.format.weekdayAndDate(entry.day),
    localizer.t(`times.kinds.${entry.kind}`),
    timingText(entry, localizer),
    entry.people.join(', '),
  );
}
