import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartRow } from './PartRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import type { ScreenProps } from '../../types/navigation';
import type { Part } from '../../types/part';
import { JobHeader } from '../common/JobHeader';

export function PartsScreen({ navigation, route }: ScreenProps<'Parts'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useServiceSheet(jobId);
  const openForm = (partId?: string) => navigation.navigate('Part', { jobId, partId });

  function renderParts(parts: Part[]): ReactElement {
    if (parts.length === 0) {
      return (
        <EmptyState
          icon="package-variant-closed"
          title={t('parts.emptyTitle')}
          hint={t('parts.emptyHint')}
        />
      );
    }

    return (
      <ScrollBody>
        <Section title={t('parts.count', { count: parts.length })}>
          <ListCard>
            {parts.map((part) => (
              <PartRow key={part.id} part={part} onPress={() => openForm(part.id)} />
            ))}
          </ListCard>
        </Section>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('parts.title')} />
      <QueryBoundary query={query}>{({ parts }) => renderParts(parts)}</QueryBoundary>
      <Dock>
        <Button icon="plus" label={t('parts.add')} onPress={() => openForm()} />
      </Dock>
    </Screen>
  );
}
