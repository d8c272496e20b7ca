import type { ReactElement } from 'react';

import { EntryRow } from './EntryRow';
import { PersonCard } from './PersonCard';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useShareHours } from '../../hooks/hours/useHours';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { needsCheck, splitByPerson, type WeekEntry } from '../../rules/hours/weekHours';
import type { Week } from '../../rules/hours/weeks';
import { sumTimes } from '../../rules/times/sums';
import { SumPanel } from '../Times/SumPanel';

interface Props {
  week: Week;
  entries: WeekEntry[];
  onOpenTimes: (jobId: string) => void;
}

export function WeekHours({ week, entries, onOpenTimes }: Props): ReactElement {
  const { t } = useLocalizer();
  const share = useShareHours(week, entries);
  const toCheck = entries.filter(needsCheck);

  return (
    <>
      <ScrollBody>
        <SumPanel sums={sumTimes(entries)} />
        {toCheck.length > 0 && (
          <Section title={t('hours.toCheck')}>
            <ListCard>
              {toCheck.map((entry) => (
                <EntryRow key={entry.id} entry={entry} showsDay onOpenTimes={onOpenTimes} />
              ))}
            </ListCard>
          </Section>
        )}
        {splitByPerson(entries).map((person) => (
          <PersonCard key={person.name} person={person} onOpenTimes={onOpenTimes} />
        ))}
      </ScrollBody>
      <Dock>
        <Button
          icon="share-variant-outline"
          label={t('hours.share')}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      </Dock>
    </>
  );
}
