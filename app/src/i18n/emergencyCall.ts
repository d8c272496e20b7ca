import type { Turbine } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import { callPositions, type CallPosition } from './callPositions';
import type { Wording } from './createLocale';
import { casualtyHeightM, isRegisterNumber, type CasualtyPlace } from '../rules/emergency';
import type { Fact } from '../types/fact';
import type { Fix } from '../types/location';

export interface Emergency {
  turbine: Turbine | undefined;
  towerId: string;
  fix: Fix | null;
  place: CasualtyPlace | null;
  now: Date;
}

export interface CallText {
  opening: string;
  facts: Fact[];
  positions: CallPosition[];
  request: string;
}

/** What to tell the dispatcher. */
export function callText(emergency: Emergency, wording: Wording): CallText {
  const { t } = wording;

  return {
    opening: t(emergency.turbine?.offshore ? 'call.openingOffshore' : 'call.opening'),
    facts: whereabouts(emergency, t),
    positions: callPositions(emergency, wording),
    request: request(emergency, t),
  };
}

/** Dispatchers look a turbine up by its tower ID, and cannot use a register number. */
function whereabouts({ turbine, towerId }: Emergency, t: TFunction): Fact[] {
  if (!turbine) return [];

  const isUsable = towerId !== '' && !isRegisterNumber(towerId);
  return [{ label: t('call.towerId'), value: isUsable ? towerId : null }, ...siteFacts(turbine, t)];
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
  { name, status, offshore, windFarm, municipality, district, hubHeightM }: Turbine,
  t: TFunction,
): Fact[] {
  return [
    { label: t('call.farm'), value: windFarm },
    // At sea a turbine goes by its place in the farm, which is its name.
    { label: t('call.turbine'), value: offshore && !isRegisterNumber(name) ? name : null },
    { label: t('call.municipality'), value: municipality },
    { label: t('call.district'), value: district },
    { label: t('call.status'), value: status === 'planned' ? t('call.planned') : null },
    // In metres whatever the user's units, as the dispatcher needs it.
    {
      label: t('turbine.hubHeight'),
      value: hubHeightM === null ? null : `${Math.round(hubHeightM)} m`,
    },
  ].filter(({ value }) => value !== null);
}
