import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hoursText, kmText } from '../../i18n/timeTexts';
import { sumTimes } from '../../rules/times/sums';

export function TimesRow({ jobId }: { jobId: string }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const entries = useServiceSheet(jobId).data?.times;
  const { minutes, distanceKm, runningCount } = sumTimes(entries ?? []);

  const summary = joinDistinct(
    minutes > 0 ? hoursText(minutes, localizer) : null,
    kmText(distanceKm, localizer),
    runningCount > 0 ? t('times.withoutEnd', { count: runningCount }) : null,
  );

  return (
    <ActionRow
      icon="clock-outline"
      title={t('times.title')}
      detail={entries?.length === 0 ? t('times.none') : summary}
      onPress={() => navigation.navigate('Times', { jobId })}
    />
  );
}
