import type { Localizer } from '../../i18n/createLocalizer';
import { joinDistinct } from '../../i18n/joinDistinct';
import { calibrationStatus } from '../../i18n/wrenchFacts';
import { formatBoltNumbers } from '../../rules/bolts/boltNumbers';
import { jointResult } from '../../rules/bolts/counts';
import type { BoltEntry } from '../../types/boltEntry';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { badge, EMPTY_CELL } from '../parts';
import { tableSection, type Section } from '../section';

export function boltsTable(content: ReportContent): Section | null {
  const { sheet, t } = content;
  if (sheet.bolts.length === 0) return null;

  const headings = [
    t('bolts.joint'),
    t('reportBolts.sizeAndGrade'),
    t('reportBolts.checked'),
    t('bolts.torque'),
    t('bolts.tool'),
    t('reportBolts.pressure'),
    t('reportBolts.moved'),
  ];
  const rows = sheet.bolts.map((entry) => rowHtml(entry, content));

  return tableSection({ className: 'bolts', title: t('bolts.title'), headings, rows });
}

function rowHtml(entry: BoltEntry, content: ReportContent): Html {
  const { joint, size, grade, targetTorqueNm, tool, pressure } = entry;
  const withUnit = (value: number, unit: string) => `${content.format.plainNumber(value)} ${unit}`;

  return html`<tr>
    <td>${joint || EMPTY_CELL}</td>
    <td class="bolt-size">${joinDistinct(size, grade) || EMPTY_CELL}</td>
    <td class="narrow">${checkedText(entry, content)}</td>
    <td class="narrow">${targetTorqueNm === null ? EMPTY_CELL : withUnit(targetTorqueNm, 'Nm')}</td>
    <td class="tool">${tool || EMPTY_CELL} ${calibrationHtml(entry, content)}</td>
    <td class="narrow">${pressure ? withUnit(pressure.value, pressure.unit) : EMPTY_CELL}</td>
    <td class="moved">${resultHtml(entry, content)}</td>
  </tr>`;
}

function checkedText({ checkedCount, boltCount }: BoltEntry, { t, format }: Localizer): string {
  const checked = format.plainNumber(checkedCount);

  return boltCount === null ? checked : t('reportBolts.checkedOf', { checked, total: boltCount });
}

/** A calibration is judged on the job's day, so that a later print reads the same. */
function calibrationHtml({ calibratedUntil }: BoltEntry, content: ReportContent): Html | null {
  const status = calibrationStatus(calibratedUntil, content.job.date, content);
  if (status === null) return null;

  return status.tone === 'go'
    ? html`<p class="remark muted">${status.label}</p>`
    : html`<p class="remark">${badge(status.tone, status.label)}</p>`;
}

function resultHtml(entry: BoltEntry, { t }: Localizer): Html {
  switch (jointResult(entry)) {
    case 'moved':
      return badge(
        'caution',
        t('reportBolts.numbers', { numbers: formatBoltNumbers(entry.movedBolts) }),
      );
    case 'tight':
      return badge('go', t('reportBolts.noneMoved'));
    case 'unchecked':
      return html`<span class="muted">${t('bolts.results.unchecked')}</span>`;
  }
}
