import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../hooks/common/useNow';
import { useSaveSheetEntry } from '../../hooks/sheet/useServiceSheet';
import { endedNow } from '../../rules/times/now';
import type { TimeEntry } from '../../types/timeEntry';

interface Props {
  jobId: string;
  entry: TimeEntry;
  onOpen: () => void;
}

/** Ends an entry with one tap, or opens its form if now is unlikely to be its end. */
export function EndButton({ jobId, entry, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { now } = useServices();
  const save = useSaveSheetEntry(jobId, 'times');
  const canEndNow = endedNow(entry, useNow()) !== null;

  function end(): void {
    const ended = endedNow(entry, now());

    if (ended) save.mutate(ended);
    else onOpen();
  }

  return (
    <Button
      variant="soft"
      icon={canEndNow ? 'clock-check-outline' : 'clock-edit-outline'}
      label={t(canEndNow ? 'times.endNow' : 'times.enterEnd')}
      onPress={end}
    />
  );
}
