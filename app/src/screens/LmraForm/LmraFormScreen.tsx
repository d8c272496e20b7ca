import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Form } from './Form';
import { BackHeader } from '../../components/BackHeader';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/jobs/useJobs';
import { useSavedLmraDraft } from '../../hooks/lmra/useLmraDraft';
import { nameAndSite } from '../../rules/turbineLabels';
import type { ScreenProps } from '../../types/navigation';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function LmraFormScreen({ navigation, route }: ScreenProps<'LmraForm'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const savedDraft = useSavedLmraDraft(jobId);

  return (
    <Screen>
      <BackHeader
        title={t('lmra.title')}
        subtitle={job ? nameAndSite(job.turbine) : undefined}
        onBack={() => navigation.goBack()}
      >
        <EmergencyPill turbine={job?.turbine} />
      </BackHeader>
      <QueryBoundary query={savedDraft}>
        {(saved) =>
          job && (
            <Form
              job={job}
              saved={saved}
              onSubmitted={(lmraId) => navigation.replace('LmraRecord', { jobId, lmraId })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
