import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/common/useNow';
import { useOpenFindings } from '../../hooks/findings/useFindings';
import { useTurbineJobs } from '../../hooks/jobs/useJobs';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { lastStateText } from '../../i18n/turbineLogTexts';
import { berlinDay } from '../../rules/berlin';
import { conditionTone, lastStateLeft } from '../../rules/turbineLog';

interface Props {
  turbineId: string;
  onOpenFindings: () => void;
}

/** Says how many findings are open and how the turbine was last left, if either is known. */
export function TurbineCondition({ turbineId, onOpenFindings }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = berlinDay(useNow());
  const { data: findings } = useOpenFindings(turbineId);
  const { data: jobs } = useTurbineJobs(turbineId);
  if (!findings || !jobs) return null;

  const open = findings.length;
  const major = findings.filter(({ details }) => details.severity === 'major').length;
  const last = lastStateLeft(jobs, today);
  if (open === 0 && last === null) return null;

  const look = TONES[conditionTone({ open, major }, last?.state)];
  const count = t('openFindings.count', { count: open });
  const title = major > 0 ? `${count}, ${t('openFindings.major', { count: major })}` : count;
  const detail = last && lastStateText(last, today, localizer);

  const content = (
    <Row gap="s" paddingX="m" paddingY="s">
      <Icon name={look.icon} color={look.onSurface} size="header" />
      <Column grow>
        <Text variant="caption" weight="semibold">
          {title}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      {open > 0 && <Icon name="chevron-right" color="outline" />}
    </Row>
  );
  if (open === 0) return <Card>{content}</Card>;

  return (
    <Card>
      <Touchable aria-label={joinDistinct(title, detail)} onPress={onOpenFindings}>
        {content}
      </Touchable>
    </Card>
  );
}
