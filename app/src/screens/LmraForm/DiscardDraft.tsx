import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useDiscardLmraDraft } from '../../hooks/lmra/useLmraDraft';

export function DiscardDraft({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const discard = useDiscardLmraDraft(jobId, () => navigation.goBack());

  return (
    <TextButton
      icon="trash-can-outline"
      color="stop"
      label={t('lmraForm.discard')}
      onPress={() =>
        confirm(
          {
            title: t('lmraForm.discardTitle'),
            message: t('lmraForm.discardMessage'),
            action: 'discard',
          },
          discard.mutate,
        )
      }
    />
  );
}
