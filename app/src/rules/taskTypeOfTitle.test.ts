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
])('the title %j suggests %s', (title, taskType) => {
  expect(taskTypeOfTitle(title)).toBe(taskType);
});
