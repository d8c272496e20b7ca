import type { Turbine } from '@turmlog/contract';

import { findFarmNote } from './farmNotes';
import { aTurbine } from '../../tests/fixtures/turbine';
import type { NotedSite } from '../types/siteNotes';

const HERE = aTurbine();
const NEAR = aTurbine({ id: 'near', lat: 53.915 });
const FAR = aTurbine({ id: 'far', lat: 53.925 });

function noted(turbine: Turbine, access: string): NotedSite {
  return {
    turbineId: turbine.id,
    turbine,
    isInDirectory: true,
    notes: { towerId: 'V 1', controlRoom: '', access },
  };
}

test('a turbine’s own note goes before a neighbour’s', () => {
  const sites = [noted(NEAR, 'Gate 2'), noted(HERE, 'Gate 1')];

  expect(findFarmNote(HERE, 'access', sites)).toEqual({ text: 'Gate 1', neighbour: null });
});

test('without a note of its own, a turbine takes the nearest neighbour’s', () => {
  const sites = [noted(HERE, ''), noted(FAR, 'Gate 3'), noted(NEAR, 'Gate 2')];

  expect(findFarmNote(HERE, 'access', sites)).toEqual({ text: 'Gate 2', neighbour: NEAR });
});

test('a note from the farm next door is not taken', () => {
  const sites = [noted({ ...NEAR, windFarm: 'Windpark Südfeld' }, 'Gate 2')];

  expect(findFarmNote(HERE, 'access', sites)).toBeNull();
});
