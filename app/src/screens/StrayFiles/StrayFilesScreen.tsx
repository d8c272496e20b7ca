import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StrayFileList } from './StrayFileList';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useStrayFiles } from '../../hooks/backup/useStrayFiles';
import type { ScreenProps } from '../../types/navigation';

export function StrayFilesScreen({ navigation }: ScreenProps<'StrayFiles'>): ReactElement {
  const { t } = useTranslation();
  const query = useStrayFiles();

  return (
    <Screen>
      <BackHeader title={t('strayFiles.title')} onBack={() => navigation.goBack()} />
      <QueryBoundary query={query}>
        {(files) =>
          files.length === 0 ? (
            <EmptyState icon="check" title={t('strayFiles.none')} hint={t('strayFiles.noneHint')} />
          ) : (
            <StrayFileList files={files} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
