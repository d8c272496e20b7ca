import { html, type Html } from './html';
import { palettes } from '../theme/palettes';

const { panel, panelAccent, primary, surface, text, outline } = palettes.light;

/** Draws a turbine that stands on the origin, with its hub at a height of 60. */
function drawTurbine(rotation: number): Html {
  const blades = [0, 120, 240].map(
    (angle) => html`<path transform="rotate(${rotation + angle})" d="M-1 0 0-31 2.6-8 1 0Z" />`,
  );

  return html`<path d="M-1.2-60-2.2 0H2.2L1.2-60Z" />
    <g transform="translate(0 -60)">${blades}<circle r="2" /></g>`;
}

export const SKYLINE = html`<svg
  class="skyline"
  viewBox="0 0 100 92"
  fill="${surface}"
  stroke-linejoin="round"
>
  <g stroke="${outline}" stroke-width="1.5" transform="translate(20 92) scale(.58)">
    ${drawTurbine(20)}
  </g>
  <g stroke="${text}" transform="translate(66 92)">${drawTurbine(-40)}</g>
</svg>`;

export const MARK = html`<svg class="mark" viewBox="-42 -100 84 84">
  <rect x="-42" y="-100" width="84" height="84" rx="19" fill="${panel}" />
  <circle cy="-60" r="32" fill="${primary}" />
  <g fill="${surface}" stroke="${surface}" stroke-width="2.5" stroke-linejoin="round">
    ${drawTurbine(-20)}
  </g>
  <path d="M-2.8-54-3.6-16h7.2L2.8-54Z" fill="${panelAccent}" />
</svg>`;

export const CLOCK = html`<svg class="shape accent" viewBox="0 0 16 16">
  <path d="M8 0a8 8 0 1 0 0 16A8 8 0 0 0 8 0ZM7.1 3.5h1.8v4l2.9 1.8-.9 1.5-3.8-2.3Z" />
</svg>`;
