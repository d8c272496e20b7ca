import type { Turbine } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import { casualtyHeightM, isRegisterNumber, type CasualtyPlace } from '../rules/emergency';
import type { Fact } from '../types/fact';

export interface Emergency {
  turbine: Turbine | undefined;
  towerId: string;
  place: CasualtyPlace | null;
}

export interface CallText {
  opening: string;
  facts: Fact[];
  request: string;
}

/** What to tell the dispatcher. They look a turbine up by its tower ID, so nothing stands in for that. */
export function callText({ turbine, towerId, place }: Emergency, t: TFunction): CallText {
  const heightM = casualtyHeightM(place, turbine);
  const where =
    place &&
    t(heightM === null ? 'call.personIs' : 'call.personIsAtHeight', {
      place: t(`call.places.${place}`),
      heightM,
    });
  const need = t(place === 'ground' ? 'call.needAmbulance' : 'call.needHeightRescue');

  return {
    opening: t(turbine?.offshore ? 'call.openingOffshore' : 'call.opening'),
    facts: turbine
      ? [
          {
            label: t('call.towerId'),
            value: towerId === '' || isRegisterNumber(towerId) ? null : towerId,
          },
          ...siteFacts(turbine, t),
        ]
      : [],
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
