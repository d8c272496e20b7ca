import { rotorRadiusM } from './scale';
import { joinDistinct } from '../../i18n/joinDistinct';
import type { FindingDetails } from '../../types/finding';
import type { ReportContent } from '../content';
import type { NumberedFinding } from '../findingNumbers';
import { html, type Html } from '../html';

type SideTag = 'suctionSide' | 'pressureSide' | 'noSide';

/** A spot on an edge shows its side. Any other lies on the axis, so its pin needs a tag. */
export function sideTag({ side }: FindingDetails): SideTag | null {
  return side === 'leadingEdge' || side === 'trailingEdge' ? null : (side ?? 'noSide');
}

/** Explains the tags that the drawing uses, and says what it cannot show. */
export function bladeLegend(findings: NumberedFinding[], { job, t }: ReportContent): Html {
  const rotorM = rotorRadiusM(job.turbine);
  const drawn = findings.filter(({ details }) => details.radiusM !== null);
  const undrawn = findings.filter(({ details }) => details.radiusM === null);
  const beyond = findings.filter(
    ({ details: { radiusM } }) => radiusM !== null && rotorM !== null && radiusM > rotorM,
  );
  const tags = drawn.flatMap(({ details }) => sideTag(details) ?? []);

  return html`<div class="legend muted">
    <p>
      ${joinDistinct(t('reportBlade.schematic'), ...tags.map((tag) => t(`reportBlade.legend.${tag}`)))}
    </p>
    <p>
      ${rotorM === null && t('reportBlade.unknownRotor')}
      ${beyond.length > 0 && t('reportBlade.beyondRotor', { numbers: numbersOf(beyond) })}
      ${undrawn.length > 0 && t('reportBlade.withoutRadius', { numbers: numbersOf(undrawn) })}
    </p>
  </div>`;
}

function numbersOf(findings: NumberedFinding[]): string {
  return findings.map(({ number }) => number).join(', ');
}
