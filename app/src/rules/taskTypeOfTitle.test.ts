import { taskTypeOfTitle } from './taskTypeOfTitle';

test.each([
  ['Jahreswartung', 'service'],
  ['Wartung mit Filtertausch', 'service'],
  ['Entstörung Umrichter', 'repair'],
  ['STOERUNG nach Wartung', 'repair'],
  ['Replace the beacon', 'repair'],
  ['Blattinspektion', 'inspection'],
  ['Aufzug prüfen', 'inspection'],
  ['Umrichter F312', 'other'],
  ['Load default settings', 'other'],
])('the title %j suggests %s', (title, taskType) => {
  expect(taskTypeOfTitle(title)).toBe(taskType);
});

test.each([
  'Prüfung Servicelift',
  'Wärmetauscher prüfen',
  'Fehlerstromschutzschalter prüfen',
  'Zerstörungsfreie Prüfung',
  'Prepare the blade inspection',
])('%j is an inspection, although it contains another task’s word', (title) => {
  expect(taskTypeOfTitle(title)).toBe('inspection');
});
