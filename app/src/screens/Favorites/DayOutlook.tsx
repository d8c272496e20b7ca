import type { ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { WorkdayBar } from '../../components/weather/WorkdayBar';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { shortWindow } from '../../i18n/weatherTexts';
import { findPresent } from '../../rules/weather/hazards';
import type { DayPlan } from '../../rules/weather/windows';

export function DayOutlook({ plan }: { plan: DayPlan }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { outlook, windows, cautions } = plan;

  return (
    <>
      <WorkdayBar plan={plan} />
      <Column style={{ marginHorizontal: -2 }}>
        <Text variant="small" color={outlook === 'none' ? 'stop' : 'text'} align="center">
          {t(`favorites.outlook.${outlook}`, {
            windows: windows.map((window) => shortWindow(window, localizer)).join('\n'),
          })}
        </Text>
        {findPresent(cautions, 'icePossible') && (
          <Text variant="small" weight="semibold" color="caution" align="center">
            {t('favorites.ice')}
          </Text>
        )}
      </Column>
    </>
  );
}
