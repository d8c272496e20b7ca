import { distinctionOf, nameAndSite } from './turbineLabels';
import { aTurbine } from '../../tests/fixtures/turbine';

test.each([
  ['WEA 07', 'Windpark Nordfeld', 'WEA 07 · Windpark Nordfeld'],
  ['WEA 07', 'WEA 07', 'WEA 07 · Itzehoe'],
  ['Nordfeld 7', 'Nordfeld', 'Nordfeld 7'],
])('%s of the farm %s is called "%s"', (name, windFarm, label) => {
  expect(nameAndSite(aTurbine({ name, windFarm }))).toBe(label);
});

test.each([
  [{ municipality: 'Wilster' }, 'Itzehoe'],
  [{ model: 'E-82' }, 'Enercon E-115'],
  [{ commissioningDate: '2003-01-01' }, '2017'],
  [{ model: 'E115' }, 'SEE900000000007'],
  [{ name: 'WEA 08' }, undefined],
])('beside a turbine that differs in %j, a list adds %s', (facts, added) => {
  const listed = [aTurbine(), aTurbine({ id: 'SEE900000000008', ...facts })];

  expect(distinctionOf(aTurbine(), listed)?.value).toBe(added);
});
