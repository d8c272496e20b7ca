import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComingResult } from './ComingResult';
import { CrewFields } from './CrewFields';
import { DiscardDraft } from './DiscardDraft';
import { EarlierStop } from './EarlierStop';
import { ForecastPanel } from './ForecastPanel';
import { FormStatus } from './FormStatus';
import { Questions } from './Questions';
import { ReadingFields } from './ReadingFields';
import { Submit } from './Submit';
import { WeatherHazards } from './WeatherHazards';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Choices } from '../../components/Choices';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SmallPrint } from '../../components/SmallPrint';
import { useSettings } from '../../contexts/SettingsContext';
import { useLmraForm } from '../../hooks/useLmraForm';
import { useSubmitLmra } from '../../hooks/useLmras';
import { useNow } from '../../hooks/useNow';
import { useWeather } from '../../hooks/useWeather';
import { assess } from '../../rules/lmra/assess';
import type { Job } from '../../types/job';
import { ACTIVITIES, type LmraDraft } from '../../types/lmra';

interface Props {
  job: Job;
  saved: LmraDraft;
  onSubmitted: (lmraId: string) => void;
}

export function Form({ job, saved, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const limits = useSettings();
  const now = useNow();
  const weatherState = useWeather(job.turbine.id);
  const editor = useLmraForm(job.id, saved);
  const submit = useSubmitLmra(job);

  const { draft, set } = editor;
  const { form } = draft;
  const assessment = assess(form, { limits, weather: weatherState.weather, now });

  return (
    <>
      <FormStatus editor={editor} />
      <ScrollBody>
        <EarlierStop jobId={job.id} now={now} />
        <Section title={t('lmra.activity')}>
          <Choices
            perRow={2}
            label={t('lmra.activity')}
            options={ACTIVITIES}
            nameOf={(activity) => t(`activities.${activity}`)}
            value={form.activity}
            onChange={editor.chooseActivity}
          />
        </Section>
        <CrewFields names={form.crew} onChange={(names) => set('crew', names)} />
        {assessment && (
          <>
            <Section title={t('lmra.wind')}>
              <ForecastPanel assessment={assessment} weatherState={weatherState} now={now} />
              <ReadingFields form={form} assessment={assessment} set={set} />
              <WeatherHazards turbine={job.turbine} weather={weatherState.weather} now={now} />
            </Section>
            <Questions form={form} set={set} />
            <ComingResult form={form} assessment={assessment} />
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
        busy={submit.isRunning}
        onSubmit={(shownResult) =>
          submit.start({ draft, shownResult }, (lmra) => lmra && onSubmitted(lmra.id))
        }
      />
    </>
  );
}
