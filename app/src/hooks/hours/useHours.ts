import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { hoursTable } from '../../i18n/hoursTexts';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { dayAfter } from '../../rules/berlin';
import { entriesOfWeek, type WeekEntry } from '../../rules/hours/weekHours';
import type { Week } from '../../rules/hours/weeks';
import { listTimeEntries } from '../../storage/work/timeEntries';
import { useShareCsv } from '../csv/useShareCsv';
import { queryKeys } from '../query/queryKeys';
import type { Mutation } from '../query/useAppMutation';

export function useWeekEntries(week: Week, now: Date): UseQueryResult<WeekEntry[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.weekEntries(week.monday),
    queryFn: () => listTimeEntries(workDb, dayAfter(week.monday, -1), dayAfter(week.sunday, 1)),
    select: (listed) => entriesOfWeek(listed, week, now),
  });
}

export function useShareHours(week: Week, entries: WeekEntry[]): Mutation {
  const localizer = useLocalizer();
  const fileName = localizer.t('hours.fileName', {
    year: week.year,
    number: String(week.number).padStart(2, '0'),
  });

  return useShareCsv(fileName, () => Promise.resolve(hoursTable(entries, localizer)));
}
