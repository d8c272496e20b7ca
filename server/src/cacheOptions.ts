interface CacheOptions {
  perf: { now: () => number };
  ttlResolution: number;
  ignoreFetchAbort: boolean;
}

/** These options make an LRUCache expire by the server's clock, and finish a fetch that it evicts. */
export function cacheOptions(now: () => Date): CacheOptions {
  return { perf: { now: () => now().getTime() }, ttlResolution: 0, ignoreFetchAbort: true };
}
