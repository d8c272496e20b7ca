import type { Warning } from '@turmlog/contract';
import { z } from 'zod';

import { providerClient } from './providerClient.ts';
import { ProviderError } from './ProviderError.ts';
import type { WarningsProvider } from '../weather/warnings.ts';

const NAME = 'Bright Sky';
/** Short, because the weather waits for the warnings. */
const TIMEOUT_MS = 3_000;
const NOT_COVERED_STATUS = 404;

const text = z.string().nullable().default(null);
const time = z.iso
  .datetime({ offset: true })
  .transform((withOffset) => new Date(withOffset).toISOString())
  .nullable()
  .default(null);

const alertSchema = z.object({
  alert_id: z.string(),
  status: text,
  response_type: text,
  onset: time,
  expires: time,
  event_de: text,
  event_en: text,
  headline_de: text,
  headline_en: text,
  description_de: text,
  description_en: text,
  instruction_de: text,
  instruction_en: text,
});
type Alert = z.infer<typeof alertSchema>;

const answerSchema = z.object({ alerts: z.array(alertSchema) });

/** The official warnings of the Deutscher Wetterdienst. */
export function brightSky({
  url,
  timeoutMs = TIMEOUT_MS,
}: {
  url: string;
  timeoutMs?: number;
}): WarningsProvider {
  const ask = providerClient(NAME);
  return {
    name: NAME,
    async fetchWarnings({ lat, lon }) {
      const { status, data } = await ask({
        baseURL: url,
        url: '/alerts',
        params: { lat, lon },
        validateStatus: (code) => code === 200 || code === NOT_COVERED_STATUS,
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (status === NOT_COVERED_STATUS) return 'notCovered';

      const { data: answer } = answerSchema.safeParse(data);
      if (!answer) throw new ProviderError(`${NAME} sent something that is not a list of warnings`);

      return answer.alerts.filter(isRealWarning).map(toWarning);
    },
  };
}

function isRealWarning(alert: Alert): boolean {
  return alert.status !== 'test' && alert.response_type !== 'allclear';
}

function toWarning(alert: Alert): Warning {
  const wording = (language: 'de' | 'en') => ({
    headline: alert[`headline_${language}`] ?? alert[`event_${language}`],
    description: alert[`description_${language}`],
    instruction: alert[`instruction_${language}`],
  });

  return {
    id: alert.alert_id,
    source: 'Deutscher Wetterdienst',
    thunderstorm: /gewitter|thunderstorm/i.test(
      [alert.event_de, alert.event_en, alert.headline_de].join(),
    ),
    onset: alert.onset,
    expires: alert.expires,
    de: wording('de'),
    en: wording('en'),
  };
}
