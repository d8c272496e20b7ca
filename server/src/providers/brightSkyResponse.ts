import type { Warning } from '@turmlog/contract';
import { z } from 'zod';

import {
  eventCodeByName,
  ICING_BY_CODE,
  MIN_GUST_MS_BY_CODE,
  THUNDERSTORM_CODES,
} from './dwdEvents.ts';
import { ProviderError } from './ProviderError.ts';
import type { WarningsCheck } from '../weather/mergeWarnings.ts';

const UNKNOWN_EVENT = -1;

// A malformed field counts as missing. An alert without times is in force, which is the safe side.
const text = z.string().nullable().catch(null);
const time = z.iso
  .datetime({ offset: true })
  .transform((withOffset) => new Date(withOffset).toISOString())
  .nullable()
  .catch(null);

const alertSchema = z.object({
  alert_id: text,
  status: text,
  response_type: text,
  urgency: text,
  onset: time,
  expires: time,
  event_code: z.int().catch(UNKNOWN_EVENT),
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

const responseSchema = z.object({ alerts: z.array(alertSchema.nullable().catch(null)) });

/** An alert whose event cannot be read may be about anything, so the check does not count as done. */
export function readAlerts(body: unknown): WarningsCheck {
  const { data: response } = responseSchema.safeParse(body);
  if (!response)
    throw new ProviderError('Bright Sky sent something that is not a list of warnings');

  const alerts = response.alerts.filter((alert) => alert !== null).filter(isRealWarning);
  const hasUnreadable =
    response.alerts.includes(null) || alerts.some((alert) => alert.event_code === UNKNOWN_EVENT);

  return { status: hasUnreadable ? 'unavailable' : 'checked', items: alerts.map(toWarning) };
}

function isRealWarning(alert: Alert): boolean {
  return alert.status !== 'test' && alert.response_type !== 'allclear';
}

function toWarning(alert: Alert, index: number): Warning {
  const names = [alert.event_de, alert.event_en, alert.headline_de, alert.headline_en].join();
  const code =
    alert.event_code === UNKNOWN_EVENT
      ? (eventCodeByName(names) ?? UNKNOWN_EVENT)
      : alert.event_code;
  const textsIn = (language: 'de' | 'en') => ({
    headline: alert[`headline_${language}`] ?? alert[`event_${language}`],
    description: alert[`description_${language}`],
    instruction: alert[`instruction_${language}`],
  });

  return {
    id: alert.alert_id ?? [index, alert.event_code, alert.onset, alert.expires].join(' '),
    source: 'Deutscher Wetterdienst',
    advanceNotice: alert.urgency === 'future',
    thunderstorm: THUNDERSTORM_CODES.has(code) || /gewitter|thunderstorm/i.test(names),
    minGustMs: MIN_GUST_MS_BY_CODE.get(code) ?? null,
    icing: ICING_BY_CODE.get(code) ?? null,
    onset: alert.onset,
    expires: alert.expires,
    de: textsIn('de'),
    en: textsIn('en'),
  };
}
