export interface Progress {
  done: number;
  total: number;
}

/** How long work reports to the screen, and is cancelled from it. */
export interface Running {
  onProgress: (progress: Progress) => void;
  signal: AbortSignal;
}
