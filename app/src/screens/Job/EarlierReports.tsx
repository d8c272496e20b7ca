import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useReports } from '../../hooks/reports/useReports';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';

export function EarlierReports({ jobId }: { jobId: string }): ReactElement | null {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { data: reports = [] } = useReports(jobId);
  if (reports.length === 0) return null;

  return (
    <Section title={t('pdf.list')}>
      <ListCard>
        {reports.map(({ id, createdAt, sizeBytes }) => (
          <ActionRow
            key={id}
            icon="file-document-outline"
            title={format.dateAndTime(createdAt)}
            detail={joinDistinct(t('pdf.title'), format.fileSize(sizeBytes))}
            onPress={() => navigation.navigate('Report', { jobId, reportId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
