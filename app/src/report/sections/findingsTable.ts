import type { Localizer } from '../../i18n/createLocalizer';
import { componentName, findingTitle, radiusText } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { isOverdue } from '../../rules/findings/isOverdue';
import type { FindingDetails, JobFinding } from '../../types/finding';
import type { ReportContent } from '../content';
import { photoNumbers, severityBadge, stateLabel } from '../findingCells';
import { numberFindings, type NumberedFinding } from '../findingNumbers';
import { html, type Html } from '../html';
import { asTyped, EMPTY_CELL } from '../parts';
import { tableSection, type Section } from '../section';

export function findingsTable(content: ReportContent): Section | null {
  const { findings, t } = content;
  if (findings.length === 0) return null;

  const headings = [
    t('report.number'),
    t('reportFindings.component'),
    t('reportFindings.findingAndAction'),
    t('reportFindings.state'),
    t('reportFindings.severity'),
    t('reportFindings.due'),
    t('report.photo'),
  ];
  const rows = numberFindings(findings).map((finding) => rowHtml(finding, content));

  return tableSection({ className: 'findings', title: t('finding.many'), headings, rows });
}

function rowHtml(finding: NumberedFinding, content: ReportContent): Html {
  const { number, details } = finding;
  const { photos, t } = content;

  return html`<tr>
    <td class="narrow"><b>${number}</b></td>
    <td class="component">${componentName(details, content) || EMPTY_CELL}</td>
    <td>
      ${descriptionHtml(details, content)}
      <p class="muted">${asTyped(details.action.trim())}</p>
    </td>
    <td class="narrow">${stateLabel(finding, t)}${foundOnHtml(finding, content)}</td>
    <td class="narrow">${severityBadge(finding, t)}</td>
    <td class="narrow">${dueHtml(finding, content)}</td>
    <td class="photo-numbers">${photoNumbers(finding, photos)}</td>
  </tr>`;
}

function descriptionHtml(details: FindingDetails, localizer: Localizer): Html {
  const onBlade = details.component === 'blade' ? damageAndPlace(details, localizer) : '';
  if (onBlade === '') return asTyped(findingTitle(details, localizer));

  return html`<p>${onBlade}</p>
    ${asTyped(details.description.trim())}`;
}

function damageAndPlace({ damage, side, radiusM }: FindingDetails, localizer: Localizer): string {
  return joinDistinct(
    damage && localizer.t(`finding.damages.${damage}`),
    side && localizer.t(`finding.sides.${side}`),
    radiusM === null ? null : radiusText(radiusM, localizer),
  );
}

function foundOnHtml({ state, foundOn }: JobFinding, { t, format }: Localizer): Html | null {
  if (state === 'new') return null;

  const key = state === 'stillThere' ? 'reportFindings.since' : 'reportFindings.found';

  return html`<p class="remark muted">${t(key, { date: format.date(foundOn) })}</p>`;
}

/** A finding is overdue as of the job's day, so that a later print reads the same. */
function dueHtml(
  { state, details: { dueDate } }: JobFinding,
  { job, t, format }: ReportContent,
): Html {
  if (dueDate === null) return html`${EMPTY_CELL}`;

  const showsOverdue = state !== 'fixed' && isOverdue(dueDate, job.date);

  return html`<p>${format.date(dueDate)}</p>
    ${showsOverdue && html`<b class="caution">${t('finding.overdue')}</b>`}`;
}
