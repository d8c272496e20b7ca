import { jointResult } from './counts';
import { jointAfter, OTHER_TOOL, toBoltEntry, withWrench } from './input';
import { aBoltEntry } from '../../../tests/fixtures/boltEntry';
import { aWrench } from '../../../tests/fixtures/wrench';

const NEW_JOINT = jointAfter(undefined, 'joint-1');
const INPUT = withWrench(
  {
    ...OTHER_TOOL,
    joint: 'Tower flange 2 ',
    size: 'M36',
    grade: '10.9',
    torque: '2800',
    boltCount: '96',
    checkedCount: '96',
    movedBolts: '',
  },
  aWrench(),
);

test('typed fields become an entry with the wrench’s pressure', () => {
  expect(toBoltEntry(INPUT, NEW_JOINT)).toEqual(aBoltEntry());
});

test.each(['2900', ''])('the pressure for 2800 Nm is not saved with "%s"', (torque) => {
  expect(toBoltEntry({ ...INPUT, torque }, aBoltEntry()).pressure).toBeNull();
});

test('a mistyped torque leaves the earlier torque with its pressure', () => {
  const input = withWrench({ ...INPUT, torque: '2.900' }, aWrench());

  expect(toBoltEntry(input, aBoltEntry())).toEqual(aBoltEntry());
});

test('a mistyped torque does not give another tool the earlier pressure', () => {
  const input = { ...INPUT, ...OTHER_TOOL, torque: '2.900' };

  expect(toBoltEntry(input, aBoltEntry()).pressure).toBeNull();
});

test('another tool does not inherit the wrench’s pressure', () => {
  expect(toBoltEntry({ ...INPUT, ...OTHER_TOOL }, aBoltEntry()).pressure).toBeNull();
});

test('a new joint whose moved bolts are mistyped is not saved as tight', () => {
  const entry = toBoltEntry({ ...INPUT, movedBolts: '130' }, NEW_JOINT);

  expect(jointResult(entry)).toBe('unchecked');
});

test('a mistyped count leaves an earlier result as it was', () => {
  const opened = aBoltEntry({ movedBolts: [41] });

  expect(toBoltEntry({ ...INPUT, boltCount: '9', movedBolts: '41' }, opened)).toEqual(opened);
});
