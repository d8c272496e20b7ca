import { z } from 'zod';

import { readAlerts } from './brightSkyResponse.ts';
import { providerClient } from './providerClient.ts';
import { ProviderError } from './ProviderError.ts';
import type { WarningsProvider } from '../weather/warnings.ts';

const NAME = 'Bright Sky';
/** The timeout is short, because the weather waits for the warnings. */
const TIMEOUT_MILLIS = 3_000;

/** A proxy or a wrong address sends 404 too, so only these words mean a place at sea or abroad. */
const notCoveredSchema = z.object({ detail: z.string().regex(/not covered/i) });

/** Bright Sky provides the official warnings of the Deutscher Wetterdienst. */
export function brightSky({
  url,
  timeoutMillis = TIMEOUT_MILLIS,
}: {
  url: string;
  timeoutMillis?: number;
}): WarningsProvider {
  const client = providerClient(NAME);
  return {
    name: NAME,
    async fetchWarnings({ lat, lon }) {
      const { status, data } = await client({
        baseURL: url,
        url: '/alerts',
        params: { lat, lon },
        validateStatus: (code) => code === 200 || code === 404,
        signal: AbortSignal.timeout(timeoutMillis),
      });
      if (status === 200) return readAlerts(data);
      if (notCoveredSchema.safeParse(data).success) return { status: 'notCovered', items: [] };

      throw new ProviderError(`${NAME} answered with ${status}`);
    },
  };
}
