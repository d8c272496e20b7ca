import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { nameAndSite } from '../../rules/turbineLabels';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Job } from '../../types/job';

export function JobHeading({ job }: { job: Job }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  // With large text the order number gets its own line, so that it does not break at a hyphen.
  const order = [job.customer, job.orderNumber]
    .filter(Boolean)
    .join(isCompactLayout ? '\n' : ' · ');

  return (
    <Column gap="hair">
      <Row wrap justify="space-between" gap="xs">
        <Text role="heading" variant={isCompactLayout ? 'heading' : 'title'}>
          {job.title}
        </Text>
        <Badge
          tone={job.status === 'done' ? 'go' : 'unknown'}
          label={t(`jobs.status.${job.status}`)}
        />
      </Row>
      <Touchable
        role="link"
        aria-label={nameAndSite(job.turbine)}
        onPress={() => navigation.navigate('Turbine', { turbineId: job.turbine.id })}
      >
        <Row>
          <Text variant="label" color="primary">
            {nameAndSite(job.turbine)}
          </Text>
          <Icon name="chevron-right" color="primary" />
        </Row>
      </Touchable>
      <Text variant="caption" color="textMuted">
        {joinDistinct(t(`taskTypes.${job.taskType}`), format.weekdayAndDate(job.date))}
      </Text>
      {order !== '' && (
        <Text variant="caption" color="textMuted">
          {order}
        </Text>
      )}
    </Column>
  );
}
