import { joinDistinct } from '../../i18n/joinDistinct';
import { nameAndSite } from '../../rules/turbineLabels';
import type { ReportContent } from '../content';
import { SKYLINE } from '../drawings';
import { html, type Html } from '../html';
import { asTyped } from '../parts';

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
    </div>`;
}
