import type {
  AddressAnswer,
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

/** The API as the app sees it, behind a signal that a test controls. */
export class TestServer implements Api {
  signal: 'good' | 'none' | 'hanging' = 'good';
  /** The signal drops once this many more requests have been answered. */
  answersLeft = Infinity;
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
    return this.answer('version', this.version);
  }

  getTurbinePage({ since, cursor }: TurbinePageQuery): Promise<TurbinePage | 'outdatedCursor'> {
    const [version, page = '1'] = cursor?.split(':') ?? [this.version];
    const answer = version === this.version ? this.page(Number(page), since) : 'outdatedCursor';

    return this.answer(`page ${page}${since === undefined ? '' : ` since ${since}`}`, answer);
  }

  getWeather(turbineId: string): Promise<{ weather: Weather; sentAt: Date }> {
    const sentAt = new Date(Date.now() + this.minutesAhead * 60_000);
    const weather = aWeather({ turbineId, fetchedAt: sentAt, ...this.weather });

    return this.answer(`weather ${turbineId}`, { weather, sentAt });
  }

  getAddress({ lat, lon }: Position): Promise<AddressAnswer> {
    return this.answer(`address ${lat},${lon}`, { address: this.address });
  }

  getPlaces({ lat, lon }: Position, category: PlaceCategory): Promise<Place[]> {
    return this.answer(`${category} near ${lat},${lon}`, this.places[category] ?? []);
  }

  getNews(): Promise<NewsItem[]> {
    return this.answer('news', this.news);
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

  private answer<Answer>(request: string, answer: Answer): Promise<Answer> {
    if (this.signal === 'hanging') return new Promise(() => undefined);
    if (this.signal === 'none' || this.answersLeft-- <= 0)
      return Promise.reject(new Error('No signal'));

    this.requests.push(request);
    return Promise.resolve(answer);
  }
}
