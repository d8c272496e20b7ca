import type { Publisher } from '../../app/src/types/services';

export const samplePublisher: Publisher = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
