import type { Turbine } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import type { Format } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import { isRoughRegisterPosition } from '../rules/roughPosition';
import type { Fact } from '../types/fact';

type MachineFactKey = 'hubHeight' | 'rotor' | 'power' | 'manufacturer' | 'model' | 'commissioning';
type PlaceFactKey = 'location' | 'region' | 'coordinates' | 'registerNumber';

export function turbineFacts(
  turbine: Turbine,
  t: TFunction,
  format: Format,
): Record<MachineFactKey | PlaceFactKey, Fact> {
  const commissioning = turbine.status === 'planned' ? 'plannedFor' : 'commissioned';
  const withPostcode = (town: string) => [turbine.postcode, town].filter(Boolean).join(' ');

  return {
    hubHeight: toFact(t('turbine.hubHeight'), turbine.hubHeightM, format.length),
    rotor: toFact(t('turbine.rotor'), turbine.rotorDiameterM, format.length),
    power: toFact(t('turbine.power'), turbine.ratedPowerKw, format.power),
    manufacturer: toFact(t('turbine.manufacturer'), turbine.manufacturer, String),
    model: toFact(t('turbine.model'), turbine.model, String),
    commissioning: toFact(t(`turbine.${commissioning}`), turbine.commissioningDate, format.date),
    location: toFact(t('turbine.location'), turbine.municipality, withPostcode),
    region: toFact(t('turbine.region'), turbine.state, (state) =>
      joinDistinct(turbine.district, t(`states.${state}`)),
    ),
    coordinates: toFact(t('turbine.coordinates'), turbine, (position) =>
      joinDistinct(
        format.coordinates(position),
        isRoughRegisterPosition(position) ? t('position.rough') : null,
      ),
    ),
    registerNumber: toFact(t('turbine.registerNumber'), turbine.id, String),
  };
}

function toFact<Value>(label: string, value: Value | null, show: (value: Value) => string): Fact {
  return { label, value: value === null ? null : show(value) };
}
