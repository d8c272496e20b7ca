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
  const order = joinDistinct(job.customer, job.orderNumber);

  return (
    <Column>
      <Text role="heading" variant={isCompactLayout ? 'heading' : 'title'}>
        {job.title}
      </Text>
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
      <Row wrap justify="space-between" gap="s">
        <Text variant="caption" color="textMuted">
          {joinDistinct(t(`taskTypes.${job.taskType}`), format.weekdayAndDate(job.date))}
        </Text>
        <Badge
          tone={job.status === 'done' ? 'go' : 'unknown'}
          label={t(`jobs.status.${job.status}`)}
        />
      </Row>
      {order !== '' && (
        <Text variant="caption" color="textMuted">
          {order}
        </Text>
      )}
    </Column>
  );
}
