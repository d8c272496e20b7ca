export interface Progress {
  done: number;
  total: number;
}

/** A long task uses this to report its progress and to learn that it was cancelled. */
export interface TaskControl {
  onProgress: (progress: Progress) => void;
  signal: AbortSignal;
}
