import { nameLines } from './names';
import { aTurbine } from '../../../../tests/fixtures/turbine';

test.each([
  ['Nordfeld 3', ['Nordfeld 3']],
  ['WEA 7 Windpark Nordfeld', ['WEA 7']],
  ['Nordfeld GmbH & Co. KG WEA 02', ['WEA 02']],
  ['Windpark Nordfeld', ['Windpark', 'Nordfeld']],
  ['Bürgerwindrad am alten Sportplatz 12', ['Bürgerwindrad', '…portplatz 12']],
])('in Windpark Nordfeld, %j is drawn as %j', (name, lines) => {
  expect(nameLines(aTurbine({ name }))).toEqual(lines);
});
