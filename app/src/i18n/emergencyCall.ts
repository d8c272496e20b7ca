import type { Turbine } from '@turmlog/contract';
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

/** What to tell the dispatcher. They look a turbine up by its tower ID, so nothing stands in for that. */
export function callText(
  { turbine, towerId, fix, place }: Emergency,
  { t, format }: Wording,
): CallText {
  const heightM = casualtyHeightM(place, turbine);
  const where =
    place &&
    t(heightM === null ? 'call.personIs' : 'call.personIsAtHeight', {
      place: t(`call.places.${place}`),
      heightM,
    });
  const knownId = towerId === '' || isRegisterNumber(towerId) ? null : towerId;
  const turbineFacts = turbine
    ? [{ label: t('call.towerId'), value: knownId }, ...siteFacts(turbine, t)]
    : [];
  // Without a tower ID, only coordinates tell the dispatcher where to go.
  const position = knownId === null ? (turbine ?? fix) : null;
  const positionFacts = position
    ? [{ label: t('call.position'), value: format.coordinates(position) }]
    : [];

  const need = t(place === 'ground' ? 'call.needAmbulance' : 'call.needHeightRescue');

  return {
    opening: t(turbine?.offshore ? 'call.openingOffshore' : 'call.opening'),
    facts: [...turbineFacts, ...positionFacts],
    request: where ? `${where} ${need}` : need,
  };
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
