import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { FindingRow } from '../../components/findings/FindingRow';
import { Section } from '../../components/Section';
import { useJobFindings } from '../../hooks/findings/useFindings';
import type { Photo } from '../../types/photo';

/** Lists the findings that a photo shows. A new one starts with the caption as its description. */
export function PhotoFindings({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: photoId, jobId, caption } = photo;
  const { data: jobFindings = [] } = useJobFindings(jobId);
  const findings = jobFindings.filter(({ photoIds }) => photoIds.includes(photoId));

  return (
    <Section title={t(findings.length > 1 ? 'finding.many' : 'finding.one')}>
      <ListCard>
        {findings.map(({ id, details, state }) => (
          <FindingRow
            key={id}
            hasChevron
            details={details}
            isFixed={state === 'fixed'}
            onPress={() => navigation.navigate('Finding', { jobId, findingId: id })}
          />
        ))}
        {findings.length === 0 && (
          <ActionRow
            icon="plus"
            title={t('jobFindings.addToPhoto')}
            onPress={() =>
              navigation.navigate('Finding', { jobId, photoId, prefill: { description: caption } })
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
