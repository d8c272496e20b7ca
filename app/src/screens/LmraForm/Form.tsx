import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrewFields } from './CrewFields';
import { DiscardDraft } from './DiscardDraft';
import { ForecastPanel } from './ForecastPanel';
import { FormStatus } from './FormStatus';
import { Questions } from './Questions';
import { ReadingFields } from './ReadingFields';
import { ResultPreview } from './ResultPreview';
import { Submit } from './Submit';
import { WeatherHazards } from './WeatherHazards';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Choices } from '../../components/Choices';
import { RecentStops } from '../../components/jobs/RecentStops';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SmallPrint } from '../../components/SmallPrint';
import { useLmraForm } from '../../hooks/lmra/useLmraForm';
import { useSubmitLmra } from '../../hooks/lmra/useLmras';
import { useSituation } from '../../hooks/weather/useSituation';
import { useWeather } from '../../hooks/weather/useWeather';
import { assess } from '../../rules/lmra/assess';
import { recentStops } from '../../rules/lmra/recent';
import type { Job } from '../../types/job';
import { ACTIVITIES, type LmraDraft } from '../../types/lmra';

interface Props {
  job: Job;
  saved: LmraDraft;
  onSubmitted: (lmraId: string) => void;
}

export function Form({ job, saved, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const situation = useSituation(job.turbine.id);
  const weatherState = useWeather(job.turbine.id);
  const editor = useLmraForm(job.id, saved);
  const submit = useSubmitLmra(job);

  const { draft, set } = editor;
  const { form } = draft;
  const assessment = situation && assess(form, situation);
  const stops = situation ? recentStops(situation.recentLmras, situation.now) : [];

  return (
    <>
      <FormStatus editor={editor} />
      <ScrollBody>
        <RecentStops stops={stops} jobId={job.id} />
        <Section title={t('lmra.activity')}>
          <Choices
            perRow={2}
            label={t('lmra.activity')}
            options={ACTIVITIES}
            getOptionLabel={(activity) => t(`activities.${activity}`)}
            value={form.activity}
            onChange={editor.chooseActivity}
          />
        </Section>
        <CrewFields names={form.crew} onChange={(names) => set('crew', names)} />
        {assessment && (
          <>
            <Section title={t('lmra.wind')}>
              <ForecastPanel assessment={assessment} weatherState={weatherState} />
              <ReadingFields form={form} assessment={assessment} set={set} />
              <WeatherHazards
                turbine={job.turbine}
                context={weatherState.context}
                assessment={assessment}
              />
            </Section>
            <Questions form={form} set={set} />
            <ResultPreview form={form} assessment={assessment} />
            <Card>
              <CheckRow
                label={t('lmraForm.confirm')}
                checked={form.confirmed}
                onChange={(confirmed) => set('confirmed', confirmed)}
              />
            </Card>
          </>
        )}
        <SmallPrint>{t('lmra.disclaimer')}</SmallPrint>
        <DiscardDraft jobId={job.id} />
      </ScrollBody>
      <Submit
        form={form}
        assessment={assessment}
        busy={submit.isPending}
        onSubmit={(shownResult) =>
          submit.mutate(
            { draft, shownResult },
            { onSuccess: (lmra) => lmra && onSubmitted(lmra.id) },
          )
        }
      />
    </>
  );
}
