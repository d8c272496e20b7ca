import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoltEditor } from './BoltEditor';
import { useWrenches } from '../../hooks/tools/useWrenches';
import type { BoltEntry } from '../../types/boltEntry';
import type { ScreenProps } from '../../types/navigation';
import { EntryScreen } from '../common/EntryScreen';

export function BoltEntryScreen({ navigation, route }: ScreenProps<'BoltEntry'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, entryId } = route.params;
  // A joint can still be recorded if the wrenches cannot be read.
  const { data: wrenches = [], isPending } = useWrenches();

  /** Opens the following joint of the list, or a new one after the last. */
  function openNext(entries: BoltEntry[], id: string): void {
    const index = entries.findIndex((entry) => entry.id === id);
    const next = index === -1 ? undefined : entries[index + 1];

    navigation.replace('BoltEntry', { jobId, entryId: next?.id });
  }

  return (
    <EntryScreen title={t('bolts.header')} jobId={jobId} list="bolts" entryId={entryId}>
      {(slot, job, { bolts }) =>
        !isPending && (
          <BoltEditor
            slot={slot}
            jobDay={job.date}
            last={bolts.at(-1)}
            wrenches={wrenches}
            onNext={() => openNext(bolts, slot.id)}
          />
        )
      }
    </EntryScreen>
  );
}
