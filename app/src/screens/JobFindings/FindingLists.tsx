import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EarlierFinding } from './EarlierFinding';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FindingRow } from '../../components/findings/FindingRow';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { EditableFinding } from '../../types/finding';

interface Props {
  jobId: string;
  findings: EditableFinding[];
  onOpen: (findingId: string) => void;
}

export function FindingLists({ jobId, findings, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const added = findings.filter(({ isFoundInJob }) => isFoundInJob);
  const earlier = findings.filter(({ isFoundInJob }) => !isFoundInJob);
  const checked = earlier.filter(({ state }) => state !== 'notChecked');

  if (findings.length === 0) {
    return (
      <EmptyState
        icon="clipboard-alert-outline"
        title={t('jobFindings.emptyTitle')}
        hint={t('jobFindings.emptyHint')}
      />
    );
  }

  return (
    <ScrollBody>
      {earlier.length > 0 && (
        <Section
          title={t('jobFindings.earlier')}
          aside={t('jobFindings.checked', { done: checked.length, total: earlier.length })}
        >
          <ListCard>
            {earlier.map((finding) => (
              <EarlierFinding
                key={finding.id}
                jobId={jobId}
                finding={finding}
                onOpen={() => onOpen(finding.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {added.length > 0 && (
        <Section title={t('jobFindings.added', { total: added.length })}>
          <ListCard>
            {added.map(({ id, details, state }) => (
              <FindingRow
                key={id}
                details={details}
                isFixed={state === 'fixed'}
                onPress={() => onOpen(id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </ScrollBody>
  );
}
