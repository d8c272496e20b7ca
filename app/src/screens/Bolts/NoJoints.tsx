import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import { Column } from '../../components/Layout';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEarlierJoints, useRepeatJoints } from '../../hooks/bolts/useEarlierJoints';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Job } from '../../types/job';

/** Offers the joints of the last job at this turbine, and those of the last job at its type. */
export function NoJoints({ job }: { job: Job }): ReactElement {
  const { t, format } = useLocalizer();
  const { data: offers = [], isPending } = useEarlierJoints(job);
  const repeat = useRepeatJoints(job.id);
  if (isPending) return <Column grow />;
  if (offers.length === 0) {
    return <EmptyState icon="nut" title={t('bolts.none')} hint={t('bolts.emptyHint')} />;
  }

  return (
    <ScrollBody>
      <Section title={t('bolts.none')}>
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
      </Section>
    </ScrollBody>
  );
}
