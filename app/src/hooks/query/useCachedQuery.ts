import {
  type QueryKey,
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

/** Describes data from the server that the phone caches on disk, for when it has no signal. */
export interface CachedSource<Data, Response> {
  cacheKey: QueryKey;
  downloadKey: QueryKey;
  fetch: () => Promise<Response>;
  toData: (response: Response, previous: Data | null) => Data;
  read: () => Promise<Data | null>;
  write: (data: Data) => Promise<void>;
}

export interface Download<Data> {
  current: Data;
  previous: Data | null;
}

/**
 * Reads the newest data that the phone has. After a failed write that data is only in memory, so
 * the query is never garbage collected, and the older copy on disk never replaces it.
 */
export function cacheQuery<Data, Response>({
  cacheKey,
  read,
}: CachedSource<Data, Response>): UseQueryOptions<Data | null> {
  return queryOptions<Data | null>({
    queryKey: cacheKey,
    queryFn: async ({ client }) => {
      const onDisk = await read();

      return client.getQueryData<Data | null>(cacheKey) ?? onDisk;
    },
    gcTime: Infinity,
  });
}

/** Fetches the data and passes it on to the cache. Callers at the same time share one request. */
export function downloadQuery<Data, Response>(
  source: CachedSource<Data, Response>,
): UseQueryOptions<Download<Data>> {
  return queryOptions<Download<Data>>({
    queryKey: source.downloadKey,
    queryFn: async ({ client }) => {
      const response = await source.fetch();
      const previous = await client.query(cacheQuery(source));
      const current = source.toData(response, previous);

      try {
        await source.write(current);
      } finally {
        // A full disk must not hide the data.
        client.setQueryData(source.cacheKey, current);
      }

      return { current, previous };
    },
    staleTime: 0,
  });
}

interface Options<Data> {
  shouldDownload: (cached: Data | null) => boolean;
  refetchInterval?: number | false;
  /** While this is false, the data is neither read nor downloaded. */
  enabled?: boolean;
}

export interface CachedQuery<Data> {
  /** `data` is the newest data that the phone has, however old it is. */
  data: Data | null;
  isLoading: boolean;
  refetch: UseQueryResult<Download<Data>>['refetch'];
}

/** Shows the cached data at once, and then refreshes it. A failed download never hides that data. */
export function useCachedQuery<Data, Response>(
  source: CachedSource<Data, Response>,
  { shouldDownload, refetchInterval = false, enabled = true }: Options<Data>,
): CachedQuery<Data> {
  const { data = null, isPending } = useQuery({ ...cacheQuery(source), enabled });
  const { isFetching, refetch } = useQuery({
    ...downloadQuery(source),
    enabled: enabled && !isPending && shouldDownload(data),
    refetchInterval,
  });

  return { data, isLoading: (enabled && isPending) || isFetching, refetch };
}
