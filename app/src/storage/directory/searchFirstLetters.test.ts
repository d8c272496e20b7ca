import { searchTurbines } from './search';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS, someTurbines } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';
import { MAX_SEARCH_RESULTS } from '../../rules/search/limits';

test('a short word is also found inside a name while the list has room', async () => {
  const db = await aDirectoryOf([
    aTurbine({ id: 'A', name: 'Am Moor' }),
    aTurbine({ id: 'B', name: 'Moor 1' }),
  ]);

  const { turbines } = await searchTurbines(db, 'Moor', NO_FILTERS);

  expect(turbines.map(({ name }) => name)).toEqual(['Moor 1', 'Am Moor']);
});

test('a name on site comes before a full list of names that start with the word', async () => {
  const onSite = { ...PLANNED_VESTAS, name: 'Sonnenhang WEA 2' };
  const db = await aDirectoryOf([...someTurbines(MAX_SEARCH_RESULTS + 2), onSite]);

  const { turbines } = await searchTurbines(db, 'WEA', NO_FILTERS, onSite);

  expect(turbines[0]).toEqual(onSite);
});
