import type {
  AddressResponse,
  NewsItem,
  Place,
  PlaceCategory,
  Position,
  Turbine,
  TurbinePage,
  TurbinePageQuery,
  Weather,
} from '@turmlog/contract';

import type { Api } from '../../src/types/api';
import { aWeather, type WeatherOptions } from '../fixtures/weather';

/** This class stands in for the API client. A test controls its signal and its responses. */
export class TestServer implements Api {
  signal: 'good' | 'none' | 'hanging' = 'good';
  /** The signal drops after this many more responses. */
  responsesLeft = Infinity;
  /** The server's clock is this far ahead of the phone's. */
  minutesAhead = 0;
  weather: WeatherOptions = {};
  address: string | null = null;
  places: Partial<Record<PlaceCategory, Place[]>> = {};
  news: NewsItem[] = [];
  readonly requests: string[] = [];

  private readonly versions: Turbine[][];
  private readonly pageSize: number;

  constructor(turbines: Turbine[], { pageSize = 2 } = {}) {
    this.versions = [turbines];
    this.pageSize = pageSize;
  }

  publish(turbines: Turbine[]): void {
    this.versions.push(turbines);
  }

  getDatasetVersion(): Promise<string> {
    return this.respond('version', this.version);
  }

  getTurbinePage({ since, cursor }: TurbinePageQuery): Promise<TurbinePage | 'outdatedCursor'> {
    const [version, page = '1'] = cursor?.split(':') ?? [this.version];
    const response = version === this.version ? this.page(Number(page), since) : 'outdatedCursor';

    return this.respond(`page ${page}${since === undefined ? '' : ` since ${since}`}`, response);
  }

  getWeather(turbineId: string): Promise<{ weather: Weather; sentAt: Date }> {
    const sentAt = new Date(Date.now() + this.minutesAhead * 60_000);
    const weather = aWeather({ turbineId, fetchedAt: sentAt, ...this.weather });

    return this.respond(`weather ${turbineId}`, { weather, sentAt });
  }

  getAddress({ lat, lon }: Position): Promise<AddressResponse> {
    return this.respond(`address ${lat},${lon}`, { address: this.address });
  }

  getPlaces({ lat, lon }: Position, category: PlaceCategory): Promise<Place[]> {
    return this.respond(`${category} near ${lat},${lon}`, this.places[category] ?? []);
  }

  getNews(): Promise<NewsItem[]> {
    return this.respond('news', this.news);
  }

  private get version(): string {
    return String(this.versions.length);
  }

  private page(number: number, since: string | undefined): TurbinePage {
    const current = this.versions.at(-1) ?? [];
    const known = this.versions[Number(since) - 1];
    const changed = current.filter((turbine) => !known?.includes(turbine));
    const removed = known?.filter(({ id }) => !current.some((turbine) => turbine.id === id)) ?? [];
    const end = number * this.pageSize;

    return {
      datasetVersion: this.version,
      full: known === undefined,
      total: changed.length,
      turbines: changed.slice(end - this.pageSize, end),
      removedIds: removed.map(({ id }) => id),
      nextCursor: end < changed.length ? `${this.version}:${number + 1}` : null,
    };
  }

  private respond<Body>(request: string, response: Body): Promise<Body> {
    if (this.signal === 'hanging') return new Promise(() => undefined);
    if (this.signal === 'none' || this.responsesLeft-- <= 0)
      return Promise.reject(new Error('No signal'));

    this.requests.push(request);
    return Promise.resolve(response);
  }
}
