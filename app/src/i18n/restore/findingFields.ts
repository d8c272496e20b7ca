import type { FindingEntry } from '../../types/finding';
import type { ComparedFields } from '../../types/work';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';

type FieldTexts = Record<
  ComparedFields['findingEntries'],
  (entry: FindingEntry) => { label: string; value: string | null }
>;

export function findingFields({ t, format }: Localizer): FieldTexts {
  const text = (field: keyof FieldTexts, value: string | null) => ({
    label: t(`restore.findingFields.${field}`),
    value,
  });

  function stateText({ state, recordedOn }: FindingEntry): string {
    const date = format.date(recordedOn);

    return state === 'takenBack'
      ? joinDistinct(t('finding.states.notChecked'), t('restore.takenBackOn', { date }))
      : joinDistinct(t(`finding.states.${state}`), t('restore.enteredOn', { date }));
  }

  return {
    state: (entry) => text('state', stateText(entry)),
    component: ({ component }) =>
      text('component', component && t(`finding.components.${component}`)),
    description: ({ description }) => text('description', description),
    severity: ({ severity }) => text('severity', t(`finding.severities.${severity}`)),
    action: ({ action }) => text('action', action),
    dueDate: ({ dueDate }) => text('dueDate', dueDate && format.weekdayAndDate(dueDate)),
    blade: ({ blade }) => text('blade', blade && t('finding.bladeNamed', { blade })),
    side: ({ side }) => text('side', side && t(`finding.sides.${side}`)),
    radiusM: ({ radiusM }) =>
      text('radiusM', radiusM === null ? null : format.plainNumber(radiusM)),
    damage: ({ damage }) => text('damage', damage && t(`finding.damages.${damage}`)),
    category: ({ category }) => text('category', category && String(category)),
  };
}
