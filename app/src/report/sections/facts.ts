import { joinDistinct } from '../../i18n/joinDistinct';
import { turbineFacts } from '../../i18n/turbineFacts';
import { namedCrew } from '../../rules/lmra/crew';
import { makeOf } from '../../rules/turbineLabels';
import type { Fact } from '../../types/fact';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { factTable } from '../parts';

export function jobAndTurbine(content: ReportContent): Html {
  const { t } = content;

  return html`<section class="halves">
    <div>
      <h2>${t('report.job')}</h2>
      ${factTable(aboutJob(content), t)}
    </div>
    <div>
      <h2>${t('report.turbine')}</h2>
      ${factTable(aboutTurbine(content), t)}
    </div>
  </section>`;
}

/** Lists the job's facts and leaves out the empty ones. */
function aboutJob({ job, lmras, sender, t, format }: ReportContent): Fact[] {
  return [
    { label: t('jobForm.customer'), value: job.customer },
    { label: t('jobForm.orderNumber'), value: job.orderNumber },
    { label: t('jobForm.taskType'), value: t(`taskTypes.${job.taskType}`) },
    { label: t('lmra.activity'), value: job.activity ? t(`activities.${job.activity}`) : '' },
    { label: t('jobForm.date'), value: format.date(job.date) },
    { label: t('settings.technician'), value: sender.technician.trim() },
    { label: t('lmra.crew'), value: joinDistinct(...namedCrew(lmras.flatMap(({ crew }) => crew))) },
  ].filter(({ value }) => value !== '');
}

function aboutTurbine({ job: { turbine }, t, format }: ReportContent): Fact[] {
  const facts = turbineFacts(turbine, t, format);
  const sizes = [facts.hubHeight, facts.rotor].map(({ value }) => value ?? t('common.unknown'));

  return [
    { label: t('report.make'), value: makeOf(turbine) },
    facts.power,
    { label: t('report.sizes'), value: sizes.join(' · ') },
    facts.commissioning,
    facts.registerNumber,
    turbine.municipality === null ? facts.region : facts.location,
    { ...facts.coordinates, label: t('report.position') },
  ];
}
