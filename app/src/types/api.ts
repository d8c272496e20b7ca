import type { TurbinePage, TurbinePageQuery, Weather } from '@turmlog/contract';

export interface Api {
  getDatasetVersion(): Promise<string>;
  /** Answers 'outdatedCursor' when the server has imported since the download began. */
  getTurbinePage(query: TurbinePageQuery): Promise<TurbinePage | 'outdatedCursor'>;
  getWeather(turbineId: string): Promise<Weather>;
}
