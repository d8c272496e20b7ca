/** A provider gave no usable response. Clients and the log see the message, so it names no place. */
export class ProviderError extends Error {
  override name = 'ProviderError';
}
