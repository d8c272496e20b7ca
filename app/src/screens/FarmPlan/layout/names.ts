import type { Turbine } from '@turmlog/contract';

import { distanceM } from '../../../rules/geo';
import { withoutFarmWords } from '../../../rules/turbineLabels';

const MAX_LINE_LENGTH = 13;
const NEIGHBOURS_WITHIN_M = 2000;

/**
 * Returns a function that works like `nameLines`, but keeps the farm's words in a name if a
 * neighbour would otherwise get the same label.
 */
export function distinctNames(turbines: Turbine[]): (turbine: Turbine) => string[] {
  const byLabel = new Map<string, Turbine[]>();
  for (const turbine of turbines) {
    const label = nameLines(turbine).join();
    byLabel.set(label, [...(byLabel.get(label) ?? []), turbine]);
  }

  return (turbine) => {
    const lines = nameLines(turbine);
    const isAmbiguous = byLabel
      .get(lines.join())
      ?.some(
        (other) => other.name !== turbine.name && distanceM(turbine, other) <= NEIGHBOURS_WITHIN_M,
      );

    return isAmbiguous ? nameLines({ ...turbine, windFarm: null }) : lines;
  };
}

/** Fits a name into one or two short lines. A long name first loses the words of its farm's name. */
export function nameLines(turbine: Turbine): string[] {
  return turbine.name.length <= MAX_LINE_LENGTH
    ? [turbine.name]
    : inTwoLines(withoutFarmWords(turbine));
}

/** Keeps the start and the end, where the numbers are. */
function inTwoLines(text: string): string[] {
  if (text.length <= MAX_LINE_LENGTH) return [text];

  const lastBreak = text.slice(0, MAX_LINE_LENGTH + 1).search(/[ /-][^ /-]*$/);
  const cut = lastBreak > 0 ? lastBreak : MAX_LINE_LENGTH;
  const rest = text.slice(cut).trim();

  return [
    text.slice(0, cut),
    rest.length <= MAX_LINE_LENGTH ? rest : `…${rest.slice(1 - MAX_LINE_LENGTH)}`,
  ];
}
