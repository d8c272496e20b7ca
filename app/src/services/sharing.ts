import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types/files';

/** Android goes by the MIME type, and iOS by the UTI. */
const KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const sharing: Sharing = {
  preview: (uri) => new File(uri).preview({ mimeType: KINDS.pdf.mimeType }),
  share: (uri, kind) => shareAsync(uri, KINDS[kind]),
};
