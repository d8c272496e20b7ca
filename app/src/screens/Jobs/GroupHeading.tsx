import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayName } from '../../i18n/dayName';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { JobGroup } from '../../rules/jobGroups';
import { size, space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props {
  group: JobGroup;
  today: string;
  canMove: boolean;
}

export function GroupHeading({ group: { date, site, jobs }, today, canMove }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const day = date === null ? t('jobList.overdue') : dayName(date, today, localizer);

  return (
    <Row gap="m" paddingX="l" style={{ minHeight: size.target }}>
      <Text
        role="heading"
        variant="caption"
        color="textMuted"
        grow
        style={{ paddingVertical: space.xs }}
      >
        <Text variant="caption" weight="semibold" color={date === null ? 'caution' : 'text'}>
          {day}
        </Text>
        {` · ${site}`}
      </Text>
      {canMove && (
        <Touchable
          aria-label={t('move.group', { heading: joinDistinct(day, site) })}
          style={{ alignItems: 'center' }}
          onPress={() => navigation.navigate('MoveJobs', { jobIds: jobs.map(({ id }) => id) })}
        >
          {isCompactLayout ? (
            <Icon name="calendar-arrow-right" color="primary" size="header" />
          ) : (
            <Text variant="caption" weight="semibold" color="primary">
              {t('move.action')}
            </Text>
          )}
        </Touchable>
      )}
    </Row>
  );
}
