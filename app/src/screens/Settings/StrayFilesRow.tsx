import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { useStrayFiles } from '../../hooks/backup/useStrayFiles';

export function StrayFilesRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStrayFiles().data?.length ?? 0;
  if (count === 0) return null;

  return (
    <ListCard>
      <ActionRow
        icon="file-question-outline"
        title={t('strayFiles.title')}
        detail={t('strayFiles.count', { count })}
        onPress={() => navigation.navigate('StrayFiles')}
      />
    </ListCard>
  );
}
