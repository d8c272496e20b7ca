import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Reading } from '../../components/Reading';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { kmText } from '../../i18n/timeTexts';
import type { TimeSums } from '../../rules/times/sums';
import { TIME_KINDS } from '../../types/timeEntry';

export function SumPanel({ sums }: { sums: TimeSums }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const count = sums.people.length;

  return (
    <Panel>
      <Column paddingX="l" paddingY="m">
        <Reading
          label={count > 0 ? t('times.sumFor', { count }) : t('times.sum')}
          value={format.duration(sums.minutes)}
          unit={t('times.hoursUnit')}
        />
      </Column>
      <Row wrap background="panelRaised" justify="space-between" gap="m" paddingX="l" paddingY="m">
        {TIME_KINDS.map((kind) => (
          <Column key={kind} accessible>
            <Text variant="small" color="onPanelMuted">
              {t(`times.kinds.${kind}`)}
            </Text>
            <Text variant="label" color="onPanel">
              {joinDistinct(
                format.duration(sums.minutesByKind[kind]),
                kind === 'travel' ? kmText(sums.distanceKm, localizer) : null,
              )}
            </Text>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}
