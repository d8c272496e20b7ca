/** The error log stays on the phone until the user shares it. */
export interface Logger {
  /** Records an error and never throws. The source must be a fixed name, without any user data. */
  error: (source: string, error: unknown) => void;
  /** Returns one line for each error, with the oldest first. */
  read: () => Promise<string>;
}
