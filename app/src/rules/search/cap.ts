export const SEARCH_CAP = 200;

/** A search without a full match lists at most this many similar turbines. */
export const SIMILAR_CAP = 50;
