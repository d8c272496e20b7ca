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
  const activity = job.activity && t(`activities.${job.activity}`);

  return [
    { label: t('jobForm.customer'), value: job.customer },
    { label: t('jobForm.orderNumber'), value: job.orderNumber },
    { label: t('jobForm.taskType'), value: joinDistinct(t(`taskTypes.${job.taskType}`), activity) },
    { label: t('jobForm.date'), value: format.date(job.date) },
    { label: t('settings.technician'), value: sender.technician.trim() },
    { label: t('lmra.crew'), value: joinDistinct(...namedCrew(lmras.flatMap(({ crew }) => crew))) },
  ].filter(({ value }) => value !== '');
}

function aboutTurbine({ job: { turbine }, t, format }: ReportContent): Fact[] {
  const facts = turbineFacts(turbine, t, format);
  const inOneLine = (...values: Fact['value'][]) =>
    values.map((value) => value ?? t('common.unknown')).join(' · ');

  return [
    { label: t('report.typeAndPower'), value: inOneLine(makeOf(turbine), facts.power.value) },
    { label: t('report.sizes'), value: inOneLine(facts.hubHeight.value, facts.rotor.value) },
    facts.commissioning,
    facts.registerNumber,
    turbine.municipality === null ? facts.region : facts.location,
    { ...facts.coordinates, label: t('report.position') },
  ];
}
