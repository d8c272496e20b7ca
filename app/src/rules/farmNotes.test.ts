import type { Turbine } from '@turmlog/contract';

import { findFarmNote } from './farmNotes';
import { aTurbine } from '../../tests/fixtures/turbine';
import type { NotedSite } from '../types/siteNotes';

const HERE = aTurbine();
const NEAR = aTurbine({ id: 'near', lat: 53.915 });
const FAR = aTurbine({ id: 'far', lat: 53.925 });

function aNotedSite(turbine: Turbine, access: string): NotedSite {
  return {
    turbineId: turbine.id,
    turbine,
    isInDirectory: true,
    notes: { towerId: 'V 1', controlRoom: '', access },
  };
}

test('a turbine’s own note goes before a neighbour’s', () => {
  const sites = [aNotedSite(NEAR, 'Gate 2'), aNotedSite(HERE, 'Gate 1')];

  expect(findFarmNote(HERE, 'access', sites)).toEqual({ text: 'Gate 1', neighbour: null });
});

test('without a note of its own, a turbine takes the nearest neighbour’s', () => {
  const sites = [aNotedSite(HERE, ''), aNotedSite(FAR, 'Gate 3'), aNotedSite(NEAR, 'Gate 2')];

  expect(findFarmNote(HERE, 'access', sites)).toEqual({ text: 'Gate 2', neighbour: NEAR });
});

test('a note from the farm next door is not taken', () => {
  const sites = [aNotedSite({ ...NEAR, windFarm: 'Windpark Südfeld' }, 'Gate 2')];

  expect(findFarmNote(HERE, 'access', sites)).toBeNull();
});
