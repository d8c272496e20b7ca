/** The most turbines that a search lists. */
export const SEARCH_CAP = 200;

/** The most guesses that a search without a full match lists. */
export const SIMILAR_CAP = 50;
