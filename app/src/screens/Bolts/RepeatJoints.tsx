import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Column } from '../../components/Layout';
import { useEarlierJoints, useRepeatJoints } from '../../hooks/bolts/useEarlierJoints';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Job } from '../../types/job';

/** Offers the joints of the last job at this turbine, and those of the last job at its type. */
export function RepeatJoints({ job }: { job: Job }): ReactElement | null {
  const { t, format } = useLocalizer();
  const { data: offers = [] } = useEarlierJoints(job);
  const repeat = useRepeatJoints(job.id);
  if (offers.length === 0) return null;

  return (
    <Column gap="s" style={{ alignSelf: 'stretch' }}>
      <ListCard>
        {offers.map(({ source, title, turbineLabel, date, bolts }) => (
          <ActionRow
            key={source}
            kind="acts"
            icon="content-copy"
            title={t(`bolts.repeat.${source}`)}
            detail={joinDistinct(
              t('bolts.count', { count: bolts.length }),
              title,
              source === 'type' ? turbineLabel : null,
              format.date(date),
            )}
            busy={repeat.isPending}
            onPress={() => repeat.mutate(bolts)}
          />
        ))}
      </ListCard>
      <Hint>{t('bolts.repeatHint')}</Hint>
    </Column>
  );
}
