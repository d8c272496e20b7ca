import type { ReactElement } from 'react';

import { TimeEditor } from './TimeEditor';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useNow } from '../../hooks/common/useNow';
import { useCrews } from '../../hooks/times/useCrews';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import { newTimeInput, savedTimeInput } from '../../rules/times/startInput';
import type { ScreenProps } from '../../types/navigation';
import { EntryScreen } from '../common/EntryScreen';

export function TimeEntryScreen({ navigation, route }: ScreenProps<'TimeEntry'>): ReactElement {
  const { t, format } = useLocalizer();
  const { jobId, entryId, previousId } = route.params;
  const today = berlinDay(useNow());
  const query = useCrews(jobId);

  return (
    <EntryScreen title={t('timeForm.title')} jobId={jobId} list="times" entryId={entryId}>
      {(slot, job, { times: entries }) => (
        <QueryBoundary query={query}>
          {({ crew, lmraNames }) => (
            <TimeEditor
              slot={slot}
              start={
                slot.saved
                  ? savedTimeInput(slot.saved, format.fieldNumber)
                  : newTimeInput({ job, entries, previousId, crew, lmraNames, today })
              }
              knownNames={[...crew, ...lmraNames, ...entries.flatMap(({ people }) => people)]}
              onNext={() => navigation.replace('TimeEntry', { jobId, previousId: slot.id })}
            />
          )}
        </QueryBoundary>
      )}
    </EntryScreen>
  );
}
