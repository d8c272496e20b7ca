import type { TFunction } from 'i18next';

import { html, type Html } from './html';
import { badge, EMPTY_CELL, shape } from './parts';
import { SEVERITY_TONES } from '../rules/conditionTones';
import type { JobFinding } from '../types/finding';
import type { Photo } from '../types/photo';

const DISC = 'M8 0a8 8 0 1 0 0 16A8 8 0 0 0 8 0Z';
const PLUS = 'M7 4h2v3h3v2H9v3H7V9H4V7h3Z';
const ARROW = 'M3.5 7h5.2L6.9 5.2l1.4-1.4L12.5 8l-4.2 4.2-1.4-1.4L8.7 9H3.5Z';

const STATE_SHAPES: Record<JobFinding['state'], Html> = {
  new: discWith(PLUS),
  stillThere: discWith(ARROW),
  fixed: shape('go'),
  notChecked: shape('unknown'),
};

const STATE_CLASSES = { new: 'accent', stillThere: 'caution', fixed: 'go', notChecked: 'unknown' };

function discWith(cutout: string): Html {
  return html`<svg class="shape" viewBox="0 0 16 16"><path d="${DISC}${cutout}" /></svg>`;
}

export function stateLabel({ state }: JobFinding, t: TFunction): Html {
  const label = t(`finding.states.${state}`);

  return html`<b class="state ${STATE_CLASSES[state]}">${STATE_SHAPES[state]}${label}</b>`;
}

export function severityBadge({ details: { severity } }: JobFinding, t: TFunction): Html {
  return badge(SEVERITY_TONES[severity], t(`finding.severities.${severity}`));
}

/** Lists a finding's photos by the numbers that they have on the photo pages. */
export function photoNumbers({ photoIds }: JobFinding, photos: Photo[]): string {
  const numbers = photos.flatMap(({ id }, index) => (photoIds.includes(id) ? index + 1 : []));

  return numbers.join(', ') || EMPTY_CELL;
}
