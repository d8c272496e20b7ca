import type {
  AddressResponse,
  NewsItem,
  Place,
  PlaceCategory,
  Position,
  TurbinePage,
  TurbinePageQuery,
  Weather,
} from '@turmlog/contract';

export interface Api {
  getDatasetVersion(): Promise<string>;
  /** Returns 'outdatedCursor' if the server has imported the register since the download began. */
  getTurbinePage(query: TurbinePageQuery): Promise<TurbinePage | 'outdatedCursor'>;
  /** `sentAt` is the time of the response by the server's clock. */
  getWeather(turbineId: string): Promise<{ weather: Weather; sentAt: Date }>;
  getAddress(position: Position): Promise<AddressResponse>;
  getPlaces(position: Position, category: PlaceCategory): Promise<Place[]>;
  getNews(): Promise<NewsItem[]>;
}
