import type { Turbine } from '@turmlog/contract';

import { distanceM } from '../geo';

const LONGEST_LINE = 13;
const FARM_WORD = /^(wp|\S*windpark|windfeld|gmbh|&|co\.?|(co\.?)?kg)$/i;
const NEIGHBOURS_WITHIN_M = 2000;

/** Like `nameLines`, but a turbine keeps its farm's words if a neighbour would else read the same. */
export function distinctNames(turbines: Turbine[]): (turbine: Turbine) => string[] {
  const byLabel = new Map<string, Turbine[]>();
  for (const turbine of turbines) {
    const label = nameLines(turbine).join();
    byLabel.set(label, [...(byLabel.get(label) ?? []), turbine]);
  }

  return (turbine) => {
    const lines = nameLines(turbine);
    const isMistakable = byLabel
      .get(lines.join())
      ?.some(
        (other) => other.name !== turbine.name && distanceM(turbine, other) <= NEIGHBOURS_WITHIN_M,
      );

    return isMistakable ? nameLines({ ...turbine, windFarm: null }) : lines;
  };
}

/** A name in one or two short lines. A long one first loses what it shares with its farm. */
export function nameLines({ name, windFarm }: Turbine): string[] {
  if (name.length <= LONGEST_LINE) return [name];

  const words = name.split(/[\s_]+/).filter((word) => word !== '-');
  const farmWords = (windFarm ?? '').toLowerCase().split(/[\s_]+/);
  // A word with a digit may be what tells the turbine apart, even if its farm has it too.
  const own = words.filter(
    (word) => /\d/.test(word) || !(FARM_WORD.test(word) || farmWords.includes(word.toLowerCase())),
  );

  return inTwoLines((own.length > 0 ? own : words).join(' '));
}

/** Keeps the start and the end, where the numbers are. */
function inTwoLines(text: string): string[] {
  if (text.length <= LONGEST_LINE) return [text];

  const lastBreak = text.slice(0, LONGEST_LINE + 1).search(/[ /-][^ /-]*$/);
  const cut = lastBreak > 0 ? lastBreak : LONGEST_LINE;
  const rest = text.slice(cut).trim();

  return [
    text.slice(0, cut),
    rest.length <= LONGEST_LINE ? rest : `…${rest.slice(1 - LONGEST_LINE)}`,
  ];
}
