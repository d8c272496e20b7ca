import type { Localizer } from '../../i18n/createLocalizer';
import { joinDistinct } from '../../i18n/joinDistinct';
import { gustText, heightText } from '../../i18n/lmra/gusts';
import { hazardText } from '../../i18n/weatherTexts';
import { recordedCautions, recordedTone } from '../../rules/lmra/status';
import type { Lmra } from '../../types/lmra';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { badge } from '../parts';
import { tableSection, type Section } from '../section';

export function lmraOverview(content: ReportContent): Section | null {
  const { lmras, t } = content;
  if (lmras.length === 0) return null;

  const headings = [t('report.time'), t('report.result'), t('report.gust'), t('report.limit')];
  const rows = lmras.map((lmra) => rowHtml(lmra, content));

  return tableSection({ className: 'lmras', title: t('lmra.longTitle'), headings, rows });
}

function rowHtml(lmra: Lmra, localizer: Localizer): Html {
  const { t, format } = localizer;
  const reasons = joinDistinct(
    ...lmra.reasons.map((reason) => t(`report.briefReasons.${reason}`)),
    ...recordedCautions(lmra).map((hazard) => hazardText(hazard, localizer)),
  );

  return html`<tr>
    <td class="narrow">
      <b>${format.dayAndTime(lmra.submittedAt)}</b>
      <p class="muted">${t(`activities.${lmra.activity}`)}</p>
    </td>
    <td>
      ${badge(recordedTone(lmra), t(`lmra.result.${lmra.result}`))}
      <p>${reasons}</p>
      <p class="muted">${joinDistinct(...lmra.crew)}</p>
    </td>
    <td class="narrow remark">${gustsHtml(lmra, localizer)}</td>
    <td class="narrow">${format.speed(lmra.limitMs)}</td>
  </tr>`;
}

/** Where there is a reading as well as a forecast, both are printed. */
function gustsHtml({ reading, weather, limitMs }: Lmra, localizer: Localizer): Html {
  const { t, format } = localizer;
  if (reading === null && weather === null) return html`${t('common.unknown')}`;

  const measured =
    reading &&
    html`<p>
      <b>${gustText(reading.gustMs, limitMs, localizer)}</b>
      ${t('report.measuredBy', { source: t(`readingSources.${reading.source}`) })}
    </p>`;
  const forecast =
    weather &&
    html`<p>
        <b>${gustText(weather.gustMs, limitMs, localizer)}</b>
        ${t('report.forecastOf', { time: format.dayAndTime(weather.fetchedAt) })}
      </p>
      <p class="muted">${heightText(weather, localizer)}</p>`;

  const isIgnored = reading !== null && !['clears', 'aboveLimit'].includes(reading.standing);
  const ignored = isIgnored && html`<p class="muted">${t('report.didNotCount')}</p>`;

  return html`${measured}${ignored}${forecast}`;
}
