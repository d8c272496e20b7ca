import { html, type Html } from './html';
import { markPath, strokeScale } from '../rules/marks';
import { MARK_STROKES } from '../theme/marks';
import { LONG_EDGE_UNITS, type Mark } from '../types/mark';

const SQUARE = [-LONG_EDGE_UNITS / 2, -LONG_EDGE_UNITS / 2, LONG_EDGE_UNITS, LONG_EDGE_UNITS];

/** The drawing lies over its photo. `slice` fits its square to the long edge, whichever that is. */
export function marksSvg(marks: Mark[]): Html {
  const paths = MARK_STROKES.flatMap(({ color, width }) =>
    marks.map(
      (mark) =>
        html`<path
          d="${markPath(mark)}"
          stroke="${color}"
          stroke-width="${width * strokeScale(mark)}"
        />`,
    ),
  );

  return html`<svg
    viewBox="${SQUARE.join(' ')}"
    preserveAspectRatio="xMidYMid slice"
    fill="none"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${paths}
  </svg>`;
}
