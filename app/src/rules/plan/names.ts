import type { Turbine } from '@turmlog/contract';

const LONGEST_LINE = 13;
const FARM_WORD = /^(wp|\S*windpark|windfeld|gmbh|&|co\.?|(co\.?)?kg)$/i;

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
