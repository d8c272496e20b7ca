import { signatureFields } from './signatures';
import { joinDistinct } from '../../i18n/joinDistinct';
import type { ReportContent } from '../content';
import { MARK } from '../drawings';
import { html, type Html } from '../html';
import { jobLine } from '../parts';

/** The signatures may stand on a later page, so they say what they are for. */
export function signaturesAndCredits(content: ReportContent): Html {
  const { lmras, t } = content;
  const weatherCredits = lmras.map(
    ({ weather }) => weather && t('weather.credit', { source: weather.source }),
  );

  return html`<div class="signing">
    ${lmras.length === 0 && html`<p class="no-lmra">${t('report.noLmra')}</p>`}
    <p class="subject muted">${t('report.job')}: ${jobLine(content)}</p>
    ${signatureFields(content)}
    <footer class="muted">
      ${MARK}
      <div>
        <p>${t('report.madeWith')}</p>
        <p>${joinDistinct(t('turbine.credit'), ...weatherCredits)}</p>
      </div>
    </footer>
  </div>`;
}
