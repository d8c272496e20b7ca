import { joinDistinct } from '../../i18n/joinDistinct';
import { nameAndSite } from '../../rules/turbineLabels';
import type { ReportContent } from '../content';
import { MARK } from '../drawings';
import { html, type Html } from '../html';

export function signaturesAndCredits({ job, sender, lmras, t, format }: ReportContent): Html {
  const name = sender.technician.trim();
  // The signatures may stand on a later page, so they say what they are for.
  const subject = joinDistinct(
    job.title,
    nameAndSite(job.turbine),
    format.date(job.date),
    job.orderNumber,
  );
  const weatherCredits = lmras.map(
    ({ weather }) => weather && t('weather.credit', { source: weather.source }),
  );

  return html`<div>
    <p class="subject muted">${t('report.job')}: ${subject}</p>
    <div class="halves signatures">
      <div>
        <b>${t('report.forContractor')}</b>
        <p class="muted">
          ${name === '' ? t('report.signHere') : joinDistinct(name, t('report.dateAndSignature'))}
        </p>
      </div>
      <div>
        <b>${t('report.forCustomer')}</b>
        <p class="muted">${t('report.signHere')}</p>
      </div>
    </div>
    <footer class="muted">
      ${MARK}
      <div>
        <p>${t('report.madeWith')}</p>
        <p>${joinDistinct(t('turbine.credit'), ...weatherCredits)}</p>
      </div>
    </footer>
  </div>`;
}
