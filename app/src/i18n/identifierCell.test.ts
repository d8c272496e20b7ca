import { createLocalizer } from './createLocalizer';
import { identifierCell } from './identifierCell';

const german = createLocalizer('de', 'metric');

test.each(['', 'WEA 07', 'A-2027-0101', '7', '4500012345'])('%j is written as it is', (text) => {
  expect(identifierCell(text, german)).toBe(text);
});

test.each(['00731', '1.2', '12/27', '450001234567'])(
  '%j gets a prefix that keeps it text',
  (text) => {
    expect(identifierCell(text, german)).toBe(`Nr. ${text}`);
  },
);
