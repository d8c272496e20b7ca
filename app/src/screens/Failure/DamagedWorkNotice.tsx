import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { CloseWorkContext } from '../../contexts/CloseWorkContext';
import { useIsDamageDetected } from '../../hooks/backup/useWorkFiles';

export function DamagedWorkNotice({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const closeWork = use(CloseWorkContext);
  const hasMetDamage = useIsDamageDetected();
  if (!hasMetDamage) return null;

  return (
    <View style={style}>
      <ListCard>
        <ActionRow
          icon="database-alert-outline"
          kind="acts"
          title={t('damage.partlyTitle')}
          detail={t('damage.partlyHint')}
          onPress={closeWork}
        />
      </ListCard>
    </View>
  );
}
