import { dotted } from '../../rules/turbineLabels';
import type { ReportContent } from '../content';
import { MARK } from '../drawings';
import { html, type Html } from '../html';

export function signaturesAndCredits({ sender, lmras, t }: ReportContent): Html {
  const name = sender.technician.trim();
  const weatherCredits = lmras.map(
    ({ weather }) => weather && t('weather.credit', { source: weather.source }),
  );

  return html`<div>
    <div class="halves signatures">
      <div>
        <b>${t('report.forContractor')}</b>
        <p class="muted">
          ${name === '' ? t('report.signHere') : dotted(name, t('report.dateAndSignature'))}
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
        <p>${dotted(t('turbine.credit'), ...weatherCredits)}</p>
      </div>
    </footer>
  </div>`;
}
