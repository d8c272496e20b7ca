import { z } from 'zod';

type Environment = Record<string, string | undefined>;

/** The limit is generous, because many phones share one address behind a mobile carrier. */
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 6000;
const DEFAULT_REGISTER_PAGE_URL = 'https://www.marktstammdatenregister.de/MaStR/Datendownload';

const DEFAULT_NEWS_FEED_URLS = [
  'https://www.offshorewind.biz/feed',
  'https://windeurope.org/feed/',
  'https://www.cleanenergywire.org/rss.xml',
  'https://www.pv-magazine.de/feed/',
  'https://www.solarserver.de/feed/',
];

const commaSeparated = z.string().transform((list) =>
  list
    .trim()
    .split(/\s*,\s*/)
    .filter(Boolean),
);

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;

  return z.coerce.number({ error }).int().min(min).max(max);
}

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  { error: 'must list the addresses or ranges of the proxies, such as 10.0.0.0/8' },
);

const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be an address such as postgres://user:password@host:5432/turmlog',
  }),
});

const serverSettings = databaseSettings.extend({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.union([z.hostname(), z.ipv6()], { error: 'must be a host' }).default('0.0.0.0'),
  TRUST_PROXY: commaSeparated.pipe(z.array(proxyAddress)).default([]),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  OPEN_METEO_URL: webAddress,
  OPEN_METEO_API_KEY: z.string().optional(),
  BRIGHT_SKY_URL: webAddress.default('https://api.brightsky.dev'),
  PHOTON_URL: webAddress.optional(),
  OVERPASS_URL: webAddress.optional(),
  NEWS_FEED_URLS: commaSeparated
    .pipe(z.array(webAddress).min(1, 'must list a feed'))
    .default(DEFAULT_NEWS_FEED_URLS),
  REGISTER_PAGE_URL: webAddress.default(DEFAULT_REGISTER_PAGE_URL),
  SCHEDULED_IMPORTS: z.enum(['on', 'off'], { error: 'must be on or off' }).default('on'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  host: string;
  trustedProxies: string[];
  rateLimitPerMinute: number;
  openMeteo: { url: string; apiKey: string | undefined };
  brightSky: { url: string };
  photonUrl: string | undefined;
  overpassUrl: string | undefined;
  newsFeedUrls: string[];
  registerPageUrl: string;
  scheduledImports: boolean;
}

export function readConfig(env: Environment): Config {
  const settings = readSettings(serverSettings, env);

  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    host: settings.HOST,
    trustedProxies: settings.TRUST_PROXY,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    openMeteo: { url: settings.OPEN_METEO_URL, apiKey: settings.OPEN_METEO_API_KEY },
    brightSky: { url: settings.BRIGHT_SKY_URL },
    photonUrl: settings.PHOTON_URL,
    overpassUrl: settings.OVERPASS_URL,
    newsFeedUrls: settings.NEWS_FEED_URLS,
    registerPageUrl: settings.REGISTER_PAGE_URL,
    scheduledImports: settings.SCHEDULED_IMPORTS === 'on',
  };
}

export function readDatabaseUrl(env: Environment): string {
  return readSettings(databaseSettings, env).DATABASE_URL;
}

export function readRegisterPageUrl(env: Environment): string {
  return readSettings(serverSettings.pick({ REGISTER_PAGE_URL: true }), env).REGISTER_PAGE_URL;
}

export function readOverpassUrl(env: Environment): string | undefined {
  return readSettings(serverSettings.pick({ OVERPASS_URL: true }), env).OVERPASS_URL;
}

/** The error names each bad setting but never its value, which may hold a password. */
function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error([...new Set(problems)].join('\n'));
}
