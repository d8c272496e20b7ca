import type { Localizer } from '../../i18n/createLocalizer';
import { joinDistinct } from '../../i18n/joinDistinct';
import { hoursByKindText, hoursText, spanText } from '../../i18n/timeTexts';
import { earliestFirst, entryMinutes, passesClockChange } from '../../rules/times/duration';
import { sumTimes } from '../../rules/times/sums';
import type { TimeEntry } from '../../types/timeEntry';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { EMPTY_CELL } from '../parts';
import { tableSection, type Section } from '../section';

export function timesTable(content: ReportContent): Section | null {
  const { sheet, t } = content;
  if (sheet.times.length === 0) return null;

  const headings = [
    t('reportTimes.day'),
    t('reportTimes.kind'),
    t('reportTimes.people'),
    t('reportTimes.span'),
    t('reportTimes.break'),
    'km',
    t('reportTimes.perPerson'),
    t('reportTimes.total'),
  ];
  const rows = earliestFirst(sheet.times).map((entry) => rowHtml(entry, content));

  return tableSection({
    className: 'times',
    title: t('times.title'),
    headings,
    rows,
    sums: sumsHtml(sheet.times, content),
  });
}

/** Every row has its day, because any row can be the first on a page. */
function rowHtml(entry: TimeEntry, localizer: Localizer): Html {
  const { t, format } = localizer;
  const { day, kind, people, to, breakMinutes } = entry;
  const { minutes, distanceKm } = sumTimes([entry]);

  return html`<tr>
    <td class="narrow">${format.date(day)}</td>
    <td class="narrow">${t(`times.kinds.${kind}`)}</td>
    <td>${joinDistinct(...people)}</td>
    <td class="span">${spanHtml(entry, localizer)}</td>
    <td class="narrow">${breakMinutes > 0 ? format.duration(breakMinutes) : EMPTY_CELL}</td>
    <td class="narrow">${distanceKm > 0 ? format.number(distanceKm, 1) : EMPTY_CELL}</td>
    <td class="narrow">${format.duration(entryMinutes(entry))}</td>
    <td class="narrow">${to === null ? EMPTY_CELL : format.duration(minutes)}</td>
  </tr>`;
}

/** The remarks explain a duration that is not simply the end less the start. */
function spanHtml(entry: TimeEntry, localizer: Localizer): Html {
  const { t } = localizer;

  return html`<p>${spanText(entry, localizer)}</p>
    <p class="remark muted">${passesClockChange(entry) && t('times.clockChange')}</p>
    <p class="remark caution">${entry.to === null && t('times.notCounted')}</p>`;
}

function sumsHtml(times: TimeEntry[], localizer: Localizer): Html {
  const sums = sumTimes(times);

  return html`<div class="sums">
    <p class="muted">${hoursByKindText(sums, localizer)}</p>
    <b>${localizer.t('times.sum')} ${hoursText(sums.minutes, localizer)}</b>
  </div>`;
}
