/** The most turbines that a search lists. */
export const SEARCH_CAP = 200;
