import type { TFunction } from 'i18next';

import { joinDistinct } from '../../i18n/joinDistinct';
import { nameAndSite } from '../../rules/turbineLabels';
import type { StateLeft } from '../../types/job';
import type { JobFinding } from '../../types/finding';
import type { Tone } from '../../types/tone';
import type { ReportContent } from '../content';
import { SKYLINE } from '../drawings';
import { html, type Html } from '../html';
import { asTyped, FINDING_TONES, shape } from '../parts';

const STATE_TONES: Record<StateLeft, Tone> = {
  running: 'go',
  limited: 'caution',
  stopped: 'stop',
};

export function heading(content: ReportContent): Html {
  const { job, sender, logo, createdAt, t, format } = content;

  return html`<header>
      ${logo !== null && html`<img src="${logo}" alt="" />`}
      <div>
        <b>${sender.company}</b>
        <p class="muted">${asTyped(sender.companyContact.trim())}</p>
      </div>
      <p class="muted">${t('pdf.created', { time: format.dateAndTime(createdAt) })}</p>
    </header>
    <div class="title">
      <div>
        <h1>${t(`report.titles.${job.taskType}`)}</h1>
        <p>${joinDistinct(job.title, nameAndSite(job.turbine))}</p>
      </div>
      ${SKYLINE}
    </div>
    ${summaryHtml(content)}`;
}

function summaryHtml({ job: { stateLeft, status }, findings, t }: ReportContent): Html {
  const state =
    stateLeft === null
      ? statementHtml('unknown', t('report.notStated'))
      : statementHtml(STATE_TONES[stateLeft], t(`statesLeft.${stateLeft}`));
  const progress = statementHtml(status === 'done' ? 'go' : 'unknown', t(`jobs.status.${status}`));

  return html`<div class="summary">
    <div>
      <p class="muted">${t('jobs.stateLeft')}</p>
      ${state}
    </div>
    <div>
      <p class="muted">${t('report.status')}</p>
      ${progress}
    </div>
    <div>
      <p class="muted">${t('report.findings')}</p>
      ${findingCounts(findings, t)}
    </div>
  </div>`;
}

function findingCounts(findings: JobFinding[], t: TFunction): Html {
  const major = findings.filter(({ details }) => details.severity === 'major').length;
  const minor = findings.filter(({ details }) => details.severity === 'minor').length;
  if (major + minor === 0) return statementHtml('unknown', t('report.noFindings'));

  return statementHtml(
    FINDING_TONES[major > 0 ? 'major' : 'minor'],
    joinDistinct(
      major > 0 ? t('report.findingCount.major', { count: major }) : null,
      minor > 0 ? t('report.findingCount.minor', { count: minor }) : null,
    ),
  );
}

function statementHtml(status: Tone, text: string): Html {
  return html`<b>${shape(status)}${text}</b>`;
}
