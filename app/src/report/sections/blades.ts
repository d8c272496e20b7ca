import { radiusText } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { nameAndSite } from '../../rules/turbineLabels';
import { BLADES, type FindingDetails, type JobFinding } from '../../types/finding';
import { bladeDrawing } from '../blade/drawing';
import { bladeLegend } from '../blade/legend';
import type { ReportContent } from '../content';
import { photoNumbers, severityBadge, stateLabel } from '../findingCells';
import { numberFindings, type NumberedFinding } from '../findingNumbers';
import { html, type Html } from '../html';
import { EMPTY_CELL, listTable } from '../parts';

/** Returns a section for each blade with findings, and a last one for those that name no blade. */
export function blades(content: ReportContent): Html[] {
  const onBlades = numberFindings(content.findings).filter(hasBladeDetails).sort(byRadius);

  return [...BLADES, null].flatMap((blade) => {
    const findings = onBlades.filter(({ details }) => details.blade === blade);

    return findings.length === 0 ? [] : bladeSection(blade, findings, content);
  });
}

function hasBladeDetails({ details }: JobFinding): boolean {
  const { component, blade, side, radiusM, damage, category } = details;

  return (
    component === 'blade' &&
    [blade, side, radiusM, damage, category].some((value) => value !== null)
  );
}

/** A finding without a radius comes last. */
function byRadius(a: JobFinding, b: JobFinding): number {
  return (a.details.radiusM ?? Number.MAX_VALUE) - (b.details.radiusM ?? Number.MAX_VALUE);
}

function bladeSection(
  blade: FindingDetails['blade'],
  findings: NumberedFinding[],
  content: ReportContent,
): Html {
  const { job, t } = content;
  const count = t('reportFindings.count', { count: findings.length });
  const hasRadius = findings.some(({ details }) => details.radiusM !== null);
  const hasCategory = findings.some(({ details }) => details.category !== null);

  return html`<section class="blade findings">
    <div class="blade-opening">
      <div class="page-head">
        <h2>${blade ? t('reportBlade.named', { blade }) : t('reportBlade.unnamed')}</h2>
        <p class="muted">${joinDistinct(count, nameAndSite(job.turbine))}</p>
      </div>
      ${hasRadius && [bladeDrawing(findings, content), bladeLegend(findings, content)]}
    </div>
    ${tableByRadius(blade, findings, content)}
    ${hasCategory && html`<p class="small-print muted">${t('reportBlade.categories')}</p>`}
  </section>`;
}

function tableByRadius(
  blade: FindingDetails['blade'],
  findings: NumberedFinding[],
  content: ReportContent,
): Html {
  const { photos, t } = content;
  const headings = [
    t('report.number'),
    // A table that runs on to the next page still names its blade.
    blade ? t('reportBlade.radiusOn', { blade }) : t('reportBlade.radius'),
    t('reportBlade.side'),
    t('reportBlade.damage'),
    t('reportBlade.category'),
    t('reportFindings.state'),
    t('reportFindings.severity'),
    t('report.photo'),
  ];
  const rows = findings.map((finding) => {
    const { radiusM, side, damage, category } = finding.details;

    return html`<tr>
      <td class="narrow"><b>${finding.number}</b></td>
      <td>${radiusM === null ? EMPTY_CELL : radiusText(radiusM, content)}</td>
      <td>${side ? t(`finding.sides.${side}`) : EMPTY_CELL}</td>
      <td>${damage ? t(`finding.damages.${damage}`) : EMPTY_CELL}</td>
      <td>${category ?? EMPTY_CELL}</td>
      <td>${stateLabel(finding, t)}</td>
      <td>${severityBadge(finding, t)}</td>
      <td class="photo-numbers">${photoNumbers(finding, photos)}</td>
    </tr>`;
  });

  return listTable(headings, rows);
}
