import { createLocalizer } from './createLocalizer';
import { openingHours } from './openingHours';

const { t } = createLocalizer('de', 'metric').translator;

test.each([
  ['Tu-Sa 08:00-20:00; Su,PH off', 'Di-Sa 08:00-20:00; So, Feiertag geschlossen'],
  ['24/7', 'Rund um die Uhr'],
  ['Su "We open on request"', 'So "We open on request"'],
])('%s reads %s in German', (notation, german) => {
  expect(openingHours(notation, t)).toBe(german);
});
