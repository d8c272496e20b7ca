import { z } from 'zod';

import { providerClient } from './providerClient.ts';
import { ProviderError } from './ProviderError.ts';
import type { Geocoder } from '../routes/address.ts';

const NAME = 'Photon';
const TIMEOUT_MILLIS = 5_000;
/** The radius is wide, because turbines stand far from houses. */
const RADIUS_KM = 3;

const text = z.string().optional();

const placeSchema = z.object({
  type: text,
  name: text,
  street: text,
  housenumber: text,
  postcode: text,
  district: text,
  city: text,
});

const responseSchema = z.object({ features: z.array(z.object({ properties: placeSchema })) });

export function photon(url: string): Geocoder {
  const client = providerClient(NAME);
  return {
    name: NAME,

    async fetchAddress({ lat, lon }) {
      const { data } = await client({
        baseURL: url,
        url: '/reverse',
        params: { lat, lon, lang: 'de', limit: 1, radius: RADIUS_KM },
        signal: AbortSignal.timeout(TIMEOUT_MILLIS),
      });

      const { data: response } = responseSchema.safeParse(data);
      if (!response) throw new ProviderError(`${NAME} sent something that is not an address`);

      const [nearest] = response.features;
      return nearest ? addressLine(nearest.properties) : null;
    },
  };
}

/** Returns "Dorfstraße 4, 31195 Lamspringe (Sehlem)", or as much of it as is known. */
function addressLine(nearest: z.infer<typeof placeSchema>): string | null {
  // A street, village or town has its own name in `name`. Other names, such as a bank's, are
  // ignored.
  const part = (type: 'street' | 'district' | 'city') =>
    nearest.type === type ? nearest.name : nearest[type];
  const village = part('district');
  const town = part('city') ?? village;
  // The register's postcode and municipality say more than a lone "Feldweg".
  if (!town) return null;

  const street = part('street') && join([part('street'), nearest.housenumber], ' ');
  const place = join(
    [nearest.postcode, town, village && village !== town ? `(${village})` : ''],
    ' ',
  );

  return join([street, place], ', ');
}

function join(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
