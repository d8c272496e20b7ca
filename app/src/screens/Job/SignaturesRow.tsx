import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { useSignedJob } from '../../hooks/signatures/useSignedJob';
import { joinDistinct } from '../../i18n/joinDistinct';
import { validSignatures } from '../../rules/signatures';
import type { Job } from '../../types/job';

export function SignaturesRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: records } = useSignedJob(job.id);
  const signers = (records ? validSignatures(records) : []).map(({ name, isAbsent }) =>
    isAbsent ? t('signature.presence.absent') : name,
  );

  return (
    <ActionRow
      icon="signature-freehand"
      title={t('finish.summary')}
      detail={joinDistinct(
        job.stateLeft && t(`statesLeft.${job.stateLeft}`),
        signers.length > 0 ? joinDistinct(...signers) : t('signature.notSigned'),
      )}
      onPress={() => navigation.navigate('Finish', { jobId: job.id })}
    />
  );
}
