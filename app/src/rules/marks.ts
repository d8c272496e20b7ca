import { LONG_EDGE_UNITS, type Mark, type Spot } from '../types/mark';

const MAX_BARB_LENGTH = LONG_EDGE_UNITS * 0.07;
const BARB_ANGLE = Math.PI / 5;
/** A glove never lands still, so a shorter drag counts as a tap. */
const MIN_DRAG_LENGTH = LONG_EDGE_UNITS * 0.04;
const TAPPED_MARK_SIZE = LONG_EDGE_UNITS * 0.12;

/** Returns the SVG path that both the screen and the PDF draw. */
export function markPath(mark: Mark): string {
  return mark.shape === 'arrow' ? arrowPath(mark) : circlePath(mark);
}

/** A small mark gets thinner lines, which would otherwise hide what it points out. */
export function strokeScale(mark: Mark): number {
  return Math.min(1, Math.sqrt(lengthOf(mark) / TAPPED_MARK_SIZE));
}

/** Turns what a finger drew at this zoom into the mark to save. A tap gives a mark of a usual size. */
export function finishMark(drawn: Mark, zoom: number): Mark {
  const isTap = lengthOf(drawn) < MIN_DRAG_LENGTH / zoom;
  const { shape, from, to } = isTap ? tappedMark(drawn, TAPPED_MARK_SIZE / zoom) : drawn;

  return { shape, from: rounded(from), to: rounded(to) };
}

/** Returns the marks of both lists. A mark that is in both comes once. */
export function joinMarks(first: Mark[], second: Mark[]): Mark[] {
  const paths = new Set(first.map(markPath));

  return [...first, ...second.filter((mark) => !paths.has(markPath(mark)))];
}

function tappedMark({ shape, from: spot }: Mark, size: number): Mark {
  if (shape === 'circle') return { shape, from: spot, to: { x: spot.x + size, y: spot.y } };

  // The arrow comes from the side of the centre, so that its tail is on the photo too.
  const inwards = (value: number) => (value < 0 ? value + size : value - size);

  return { shape, from: { x: inwards(spot.x), y: inwards(spot.y) }, to: spot };
}

function arrowPath(mark: Mark): string {
  const { from, to } = mark;
  const towardsTail = Math.atan2(from.y - to.y, from.x - to.x);
  const length = Math.min(MAX_BARB_LENGTH, lengthOf(mark) * 0.4);
  const barb = (turn: number) =>
    svgPoint({
      x: to.x + length * Math.cos(towardsTail + turn),
      y: to.y + length * Math.sin(towardsTail + turn),
    });

  return `M${svgPoint(from)}L${svgPoint(to)}M${barb(BARB_ANGLE)}L${svgPoint(to)}L${barb(-BARB_ANGLE)}`;
}

function circlePath(mark: Mark): string {
  const { x, y } = mark.from;
  const radius = Math.round(lengthOf(mark));
  const left = svgPoint({ x: x - radius, y });
  const right = svgPoint({ x: x + radius, y });
  const halfTo = `A${radius} ${radius} 0 0 0 `;

  return `M${left}${halfTo}${right}${halfTo}${left}Z`;
}

function lengthOf({ from, to }: Mark): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function rounded({ x, y }: Spot): Spot {
  return { x: Math.round(x), y: Math.round(y) };
}

function svgPoint(spot: Spot): string {
  const { x, y } = rounded(spot);

  return `${x} ${y}`;
}
