import { nameAndSite } from './turbineLabels';
import { aTurbine } from '../../tests/fixtures/turbine';

test.each([
  ['WEA 07', 'Windpark Nordfeld', 'WEA 07 · Windpark Nordfeld'],
  ['WEA 07', 'WEA 07', 'WEA 07 · Itzehoe'],
  ['Nordfeld 7', 'Nordfeld', 'Nordfeld 7'],
])('%s of the farm %s is called "%s"', (name, windFarm, label) => {
  expect(nameAndSite(aTurbine({ name, windFarm }))).toBe(label);
});
