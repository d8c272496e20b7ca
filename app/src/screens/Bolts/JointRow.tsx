import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { checkedText, jointFacts, resultText } from '../../i18n/boltTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { calibrationStatus } from '../../i18n/wrenchFacts';
import { jointResult } from '../../rules/bolts/counts';
import type { BoltEntry } from '../../types/boltEntry';

const RESULT_TONES = { moved: 'caution', tight: 'go', unchecked: 'unknown' } as const;

interface Props {
  entry: BoltEntry;
  jobDay: string;
  onPress: () => void;
}

export function JointRow({ entry, jobDay, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const title = entry.joint || localizer.t('bolts.unnamed');
  const lines = [jointFacts(entry, localizer), checkedText(entry, localizer)].filter(Boolean);
  const result = resultText(entry, localizer);
  const calibration = calibrationStatus(entry.calibratedUntil, jobDay, localizer);
  const warning = calibration?.tone === 'caution' ? calibration.label : null;

  return (
    <Touchable aria-label={joinDistinct(title, ...lines, result, warning)} onPress={onPress}>
      <Row gap="s" paddingX="l" paddingY="m">
        <Column grow gap="xs">
          <Text variant="label">{title}</Text>
          {lines.length > 0 && (
            <Text variant="caption" color="textMuted">
              {lines.join('\n')}
            </Text>
          )}
          <Badge tone={RESULT_TONES[jointResult(entry)]} label={result} />
          {warning !== null && (
            <IconLine icon="clock-alert-outline" color="caution">
              {warning}
            </IconLine>
          )}
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Touchable>
  );
}
