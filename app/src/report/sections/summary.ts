import type { TFunction } from 'i18next';

import { joinDistinct } from '../../i18n/joinDistinct';
import { hoursText, kmText } from '../../i18n/timeTexts';
import { STATE_LEFT_TONES } from '../../rules/conditionTones';
import { sumTimes } from '../../rules/times/sums';
import type { JobFinding } from '../../types/finding';
import type { Tone } from '../../types/tone';
import type { ReportContent } from '../content';
import { CLOCK } from '../drawings';
import { html, type Html } from '../html';
import { shape } from '../parts';

export function summary(content: ReportContent): Html {
  const { job, findings, sheet, t } = content;
  const { stateLeft } = job;
  const state =
    stateLeft === null
      ? statement('unknown', t('report.notStated'))
      : statement(STATE_LEFT_TONES[stateLeft], t(`statesLeft.${stateLeft}`));

  const newCount = countIn(findings, ['new']);
  const earlierCount = countIn(findings, ['stillThere', 'notChecked']);
  const fixedCount = countIn(findings, ['fixed']);
  const origins = joinDistinct(
    newCount > 0 ? t('reportFindings.newCount', { count: newCount }) : null,
    earlierCount > 0 ? t('reportFindings.earlierCount', { count: earlierCount }) : null,
  );
  const fixed = statement('go', t('reportFindings.count', { count: fixedCount }));

  return html`<div class="summary">
    ${cell(t('jobs.stateLeft'), state)}
    ${cell(t('reportFindings.open'), openFindings(findings, t), origins)}
    ${fixedCount > 0 && cell(t('reportFindings.fixed'), fixed)}
    ${sheet.times.length > 0 && timesCell(content)}
  </div>`;
}

function timesCell(content: ReportContent): Html {
  const { sheet, t } = content;
  const { minutes, people, distanceKm, runningCount } = sumTimes(sheet.times);
  const detail = joinDistinct(
    people.length > 0 ? t('reportTimes.peopleCount', { count: people.length }) : null,
    kmText(distanceKm, content),
    runningCount > 0 ? t('times.withoutEnd', { count: runningCount }) : null,
  );

  return cell(t('times.title'), html`<b>${CLOCK}${hoursText(minutes, content)}</b>`, detail);
}

function openFindings(findings: JobFinding[], t: TFunction): Html {
  if (findings.length === 0) return statement('unknown', t('reportFindings.noneRecorded'));

  const open = findings.filter(({ state }) => state !== 'fixed');
  const count = open.length;
  const major = open.filter(({ details }) => details.severity === 'major').length;

  if (count === 0) return statement('go', t('reportFindings.noneOpen'));
  if (major === 0) return statement('caution', t('reportFindings.openCount.minor', { count }));
  if (major === count) return statement('stop', t('reportFindings.openCount.major', { count }));

  return statement('stop', t('reportFindings.openCount.mixed', { count, major }));
}

function countIn(findings: JobFinding[], states: JobFinding['state'][]): number {
  return findings.filter(({ state }) => states.includes(state)).length;
}

function cell(label: string, value: Html, detail = ''): Html {
  return html`<div>
    <p class="muted">${label}</p>
    ${value}
    <p class="muted">${detail}</p>
  </div>`;
}

function statement(tone: Tone, text: string): Html {
  return html`<b>${shape(tone)}${text}</b>`;
}
