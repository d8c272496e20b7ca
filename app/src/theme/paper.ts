/** The paper is A4, measured in points. */
export const PAPER = { width: 595, height: 842 };

/** The margins are in points. The left one has room for the holes of a binder. */
export const PAPER_MARGINS = { top: 38, right: 40, bottom: 44, left: 56 };
