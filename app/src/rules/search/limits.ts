export const MAX_SEARCH_RESULTS = 200;

/** A search without a full match lists at most this many similar turbines. */
export const MAX_SIMILAR_RESULTS = 50;
