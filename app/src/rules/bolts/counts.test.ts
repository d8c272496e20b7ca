import { jointResult, parseCounts } from './counts';
import { aBoltEntry } from '../../../tests/fixtures/boltEntry';

const TEXTS = { boltCount: '96', checkedCount: '10', movedBolts: '' };

test('a sample of 10 bolts may include bolt 96', () => {
  expect(parseCounts({ ...TEXTS, movedBolts: '96' }).movedBolts.value).toEqual([96]);
});

test('more bolts cannot move than were checked', () => {
  const { problem } = parseCounts({ ...TEXTS, movedBolts: '1-11' }).movedBolts;

  expect(problem).toEqual({ kind: 'moreMovedThanChecked', max: 10 });
});

test.each(['0', '9,6', '-4', '1000', '1e2'])('a joint cannot have "%s" bolts', (boltCount) => {
  expect(parseCounts({ ...TEXTS, boltCount }).boltCount.problem?.kind).toBe('notACount');
});

test.each([null, 0])('a joint with %s checked bolts does not count as tight', (checkedCount) => {
  expect(jointResult(aBoltEntry({ checkedCount }))).toBe('unchecked');
});
