import type { TFunction } from 'i18next';

import { placePins } from './layout';
import {
  BLADE_BOTTOM,
  BLADE_TOP,
  DRAWING_WIDTH,
  HUB_X,
  outlinePoints,
  TIP_X,
  xAt,
} from './outline';
import { pinHead, pinLine } from './pins';
import { assumedTipRadiusM, rotorRadiusM, ticksM } from './scale';
import { radiusText } from '../../i18n/findingTexts';
import { palettes } from '../../theme/palettes';
import type { ReportContent } from '../content';
import type { NumberedFinding } from '../findingNumbers';
import { html, type Html } from '../html';

const colors = palettes.light;

/** A pin and its tag reach this far from the pin's centre. */
const PIN_REACH = 22;
const SCALE_HEIGHT = 16;

/** Draws a blade from root to tip over a scale in metres. The drawing grows with its rows of pins. */
export function bladeDrawing(findings: NumberedFinding[], content: ReportContent): Html {
  const { job, t } = content;
  const rotorM = rotorRadiusM(job.turbine);
  const tipM = rotorM ?? assumedTipRadiusM(findings);
  const pins = placePins(findings, tipM);
  const top = Math.min(BLADE_TOP - 6, ...pins.map(({ centre }) => centre.y - PIN_REACH));
  const scaleY = Math.max(BLADE_BOTTOM + 6, ...pins.map(({ centre }) => centre.y + PIN_REACH));

  const radiiM = rotorM === null ? ticksM(tipM) : [...ticksM(tipM), rotorM];
  const ticks = radiiM.map((radiusM) =>
    tick(xAt(radiusM / tipM), scaleY, radiusText(radiusM, content)),
  );
  const height = scaleY + SCALE_HEIGHT - top;

  return html`<svg
    class="blade-drawing"
    viewBox="0 ${top} ${DRAWING_WIDTH} ${height}"
    height="${height}pt"
    fill="${colors.textMuted}"
    font-size="8"
    text-anchor="middle"
    stroke-linejoin="round"
  >
    ${ticks}
    <path d="M${HUB_X} ${scaleY}H${TIP_X}" stroke="${colors.outline}" stroke-width="0.75" />
    ${labelledBlade(t)} ${pins.map(pinLine)} ${pins.map((pin) => pinHead(pin, t))}
  </svg>`;
}

function tick(x: number, y: number, label: string): Html {
  return html`<path d="M${x} ${BLADE_TOP}V${y}" stroke="${colors.divider}" stroke-width="0.5" />
    <path d="M${x} ${y - 3}v6" stroke="${colors.outline}" stroke-width="0.75" />
    <text x="${x}" y="${y + 13}">${label}</text>`;
}

/** The labels stand beside the root, where no pin's line can cross them. */
function labelledBlade(t: TFunction): Html {
  return html`<polygon
      points="${outlinePoints()}"
      fill="${colors.background}"
      stroke="${colors.text}"
    />
    <path
      d="M${HUB_X} 0H${TIP_X}"
      stroke="${colors.outline}"
      stroke-width="0.5"
      stroke-dasharray="4 3"
    />
    <g transform="translate(${HUB_X - 5} 3)" text-anchor="end">
      <text y="-15">${t('finding.sides.leadingEdge')}</text>
      <text>${t('reportBlade.root')}</text>
      <text y="15">${t('finding.sides.trailingEdge')}</text>
    </g>`;
}
