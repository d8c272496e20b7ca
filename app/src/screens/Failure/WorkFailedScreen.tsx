import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureFrame } from './FailureFrame';
import { StartFailedScreen, type StartFailure } from './StartFailedScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { useSetWorkAside, useShareWorkFiles } from '../../hooks/backup/useWorkFiles';
import { isStorageFull } from '../../rules/storageFull';

interface Props extends StartFailure {
  onSetAside: () => void;
}

export function WorkFailedScreen(props: Props): ReactElement {
  // On a full disk the database is intact, so the user is not offered to set it aside.
  if (isStorageFull(props.error)) return <StartFailedScreen {...props} />;

  return (
    <FailureFrame services={props.services}>
      <Options {...props} />
    </FailureFrame>
  );
}

function Options({ services, onRetry, onSetAside }: Props): ReactElement {
  const { t } = useTranslation();
  const share = useShareWorkFiles(services);
  const setAside = useSetWorkAside(services, onSetAside);

  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('damage.workTitle')}
      hint={t('damage.workHint')}
    >
      <Column gap="s" style={{ alignSelf: 'stretch' }}>
        <Button label={t('damage.shareFiles')} busy={share.isPending} onPress={share.mutate} />
        <Button
          label={t('damage.startEmpty')}
          variant="soft"
          busy={setAside.isPending}
          disabled={share.isPending}
          onPress={setAside.mutate}
        />
        <Button
          label={t('common.retry')}
          variant="outline"
          disabled={share.isPending || setAside.isPending}
          onPress={onRetry}
        />
      </Column>
    </EmptyState>
  );
}
