import type { Position, Turbine } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import type { Wording } from './createLocale';
import { casualtyHeightM, isRegisterNumber, type CasualtyPlace } from '../rules/emergency';
import type { Fact } from '../types/fact';
import type { Fix } from '../types/location';

export interface Emergency {
  turbine: Turbine | undefined;
  towerId: string;
  fix: Fix | null;
  place: CasualtyPlace | null;
}

export interface CallText {
  opening: string;
  facts: Fact[];
  request: string;
}

/** What to tell the dispatcher. */
export function callText(emergency: Emergency, wording: Wording): CallText {
  const { t } = wording;

  return {
    opening: t(emergency.turbine?.offshore ? 'call.openingOffshore' : 'call.opening'),
    facts: whereabouts(emergency, wording),
    request: request(emergency, t),
  };
}

/** Dispatchers look a turbine up by its tower ID. Without one, only coordinates tell them where to go. */
function whereabouts({ turbine, towerId, fix }: Emergency, { t, format }: Wording): Fact[] {
  const coordinatesOf = (position: Position) => ({
    label: t('call.position'),
    value: format.coordinates(position),
  });
  if (!turbine) return fix ? [coordinatesOf(fix)] : [];

  const label = t('call.towerId');
  if (towerId === '' || isRegisterNumber(towerId)) {
    return [{ label, value: null }, ...siteFacts(turbine, t), coordinatesOf(turbine)];
  }
  return [{ label, value: towerId }, ...siteFacts(turbine, t)];
}

function request({ turbine, place }: Emergency, t: TFunction): string {
  const need = t(place === 'ground' ? 'call.needAmbulance' : 'call.needHeightRescue');
  if (place === null) return need;

  const heightM = casualtyHeightM(place, turbine);
  const sentence = heightM === null ? 'call.personIs' : 'call.personIsAtHeight';
  const where = t(sentence, { place: t(`call.places.${place}`), heightM });

  return `${where} ${need}`;
}

function siteFacts(
  { name, offshore, windFarm, municipality, district, hubHeightM }: Turbine,
  t: TFunction,
): Fact[] {
  return [
    { label: t('call.farm'), value: windFarm },
    // At sea a turbine goes by its place in the farm, which is its name.
    { label: t('call.turbine'), value: offshore && !isRegisterNumber(name) ? name : null },
    { label: t('call.municipality'), value: municipality },
    { label: t('call.district'), value: district },
    // In metres whatever the user's units, as the dispatcher needs it.
    {
      label: t('turbine.hubHeight'),
      value: hubHeightM === null ? null : `${Math.round(hubHeightM)} m`,
    },
  ].filter(({ value }) => value !== null);
}
