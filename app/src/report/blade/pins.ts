import type { TFunction } from 'i18next';

import type { Pin } from './layout';
import { sideTag } from './legend';
import { palettes } from '../../theme/palettes';
import { html, type Html } from '../html';

const colors = palettes.light;

/** A pin has the shape of its badge, so it can be told apart in grey. */
const LOOKS = {
  minor: {
    path: 'M0-12 11.5 7.5H-11.5Z',
    fill: colors.cautionSoft,
    stroke: colors.caution,
    text: colors.caution,
  },
  major: {
    path: 'M-3.5-8.5h7l5 5v7l-5 5h-7l-5-5v-7Z',
    fill: colors.stop,
    stroke: colors.stop,
    text: colors.onStop,
  },
  fixed: {
    path: 'M0-8a8 8 0 1 0 0 16A8 8 0 0 0 0-8Z',
    fill: colors.goSoft,
    stroke: colors.go,
    text: colors.go,
  },
};

export function pinLine({ spot, line }: Pin): Html {
  const points = line.map(({ x, y }) => `${x},${y}`).join(' ');

  return html`<polyline points="${points}" fill="none" stroke="${colors.text}" stroke-width="0.5" />
    <circle cx="${spot.x}" cy="${spot.y}" r="2.2" fill="${colors.text}" />`;
}

export function pinHead({ finding: { number, state, details }, centre }: Pin, t: TFunction): Html {
  const look = state === 'fixed' ? 'fixed' : details.severity;
  const { path, fill, stroke, text } = LOOKS[look];
  // A triangle is widest at its foot, so its number stands lower.
  const numberY = look === 'minor' ? 5 : 3;
  const tag = sideTag(details);
  const tagY = centre.y < 0 ? -13.5 : 16;

  return html`<g transform="translate(${centre.x} ${centre.y})">
    <path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="0.8" />
    <text y="${numberY}" fill="${text}" font-weight="600">${number}</text>
    ${tag && html`<text y="${tagY}" font-size="7">${t(`reportBlade.tags.${tag}`)}</text>`}
  </g>`;
}
