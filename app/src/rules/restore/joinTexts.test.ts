import { joinInLine, joinParagraphs } from './joinTexts';

test('keeping both texts a second time doubles nothing', () => {
  const both = joinParagraphs('Lunch', 'Bolt 14 cracked');

  expect(joinParagraphs(both, 'Bolt 14 cracked')).toBe('Lunch\n\nBolt 14 cracked');
});

test('a line is kept even if the other text has its words', () => {
  expect(joinParagraphs('no oil leak', 'oil leak')).toBe('no oil leak\n\noil leak');
});

test('two short texts share one line', () => {
  expect(joinInLine('A-1', 'A-2', 9)).toBe('A-1 / A-2');
});

test('two texts that do not fit into their field are not joined', () => {
  expect(joinInLine('A-1', 'A-2', 8)).toBeNull();
});
