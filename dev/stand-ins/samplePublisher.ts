import type { Publisher } from '../../app/src/types/services';

export const samplePublisher: Publisher = {
  legalNoticeUrl: 'https://example.com/legal-notice',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
