import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Notice } from '../../components/Notice';
import { CloseWorkContext } from '../../contexts/CloseWorkContext';
import { useIsDamageDetected } from '../../hooks/backup/useWorkFiles';

export function DamagedWorkNotice({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const closeWork = use(CloseWorkContext);
  const hasMetDamage = useIsDamageDetected();
  if (!hasMetDamage) return null;

  return (
    <View style={style}>
      <Notice
        tone="caution"
        title={t('damage.partlyTitle')}
        detail={t('damage.partlyHint')}
        action={{ label: t('damage.rescue'), onPress: closeWork }}
      />
    </View>
  );
}
