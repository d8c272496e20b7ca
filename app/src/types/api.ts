import type {
  AddressAnswer,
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
  /** Answers 'outdatedCursor' when the server has imported since the download began. */
  getTurbinePage(query: TurbinePageQuery): Promise<TurbinePage | 'outdatedCursor'>;
  /** `sentAt` is the time of the answer by the server's clock. */
  getWeather(turbineId: string): Promise<{ weather: Weather; sentAt: Date }>;
  getAddress(position: Position): Promise<AddressAnswer>;
  getPlaces(position: Position, category: PlaceCategory): Promise<Place[]>;
  getNews(): Promise<NewsItem[]>;
}
