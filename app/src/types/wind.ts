/** How a gust stands to a limit. 'outdated' is a gust that was within it, but is too old to say so. */
export type Verdict = 'below' | 'near' | 'above' | 'outdated' | 'unknown';
