import type { Turbine } from '@turmlog/contract';
import type { TFunction } from 'i18next';

import { callPositions, type CallPosition } from './callPositions';
import type { Localizer } from './createLocalizer';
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

/** Returns the text that the caller reads to the dispatcher. */
export function callText(emergency: Emergency, localizer: Localizer): CallText {
  const { t } = localizer;

  return {
    opening: t(emergency.turbine?.offshore ? 'call.openingOffshore' : 'call.opening'),
    facts: locationFacts(emergency, t),
    positions: callPositions(emergency, localizer),
    request: request(emergency, t),
  };
}

/** Dispatchers look a turbine up by its tower ID, and cannot use a register number. */
function locationFacts({ turbine, towerId }: Emergency, t: TFunction): Fact[] {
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
    // An offshore turbine's name gives its place in the farm, which is how rescuers find it.
    { label: t('call.turbine'), value: offshore && !isRegisterNumber(name) ? name : null },
    { label: t('call.municipality'), value: municipality },
    { label: t('call.district'), value: district },
    { label: t('call.status'), value: status === 'planned' ? t('call.planned') : null },
    // The dispatcher needs the height in metres, whatever the user's units are.
    {
      label: t('turbine.hubHeight'),
      value: hubHeightM === null ? null : `${Math.round(hubHeightM)} m`,
    },
  ].filter(({ value }) => value !== null);
}
