import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartEditor } from './PartEditor';
import type { ScreenProps } from '../../types/navigation';
import { EntryScreen } from '../common/EntryScreen';

export function PartScreen({ navigation, route }: ScreenProps<'Part'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, partId } = route.params;

  return (
    <EntryScreen title={t('parts.title')} jobId={jobId} list="parts" entryId={partId}>
      {(slot) => <PartEditor slot={slot} onNext={() => navigation.replace('Part', { jobId })} />}
    </EntryScreen>
  );
}
