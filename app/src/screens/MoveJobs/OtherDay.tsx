import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/settings/useLanguage';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { PlannedWork } from '../../types/plannedWork';
import { WorkWindowLine } from '../common/WorkWindowLine';

interface Props {
  works: PlannedWork[];
  initialDate: string;
  onPick: (date: string) => void;
}

/** A day from the calendar has to be confirmed, because on iOS turning the month picks one too. */
export function OtherDay({ works, initialDate, onPick }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { DayPicker } = useServices();
  const language = useLanguage();
  const [isPicking, setIsPicking] = useState(false);
  const [date, setDate] = useState<string | null>(null);

  return (
    <Dock>
      {isPicking && (
        <DayPicker
          day={date ?? initialDate}
          language={language}
          onPick={setDate}
          onClose={() => setIsPicking(false)}
        />
      )}
      {date !== null && (
        <>
          <WorkWindowLine works={works} date={date} />
          <Button
            label={t('move.confirm', { day: format.weekdayAndDate(date) })}
            onPress={() => onPick(date)}
          />
        </>
      )}
      <Button
        variant="soft"
        icon="calendar-outline"
        label={t(isPicking ? 'move.closeCalendar' : 'move.otherDay')}
        onPress={() => setIsPicking(!isPicking)}
      />
    </Dock>
  );
}
