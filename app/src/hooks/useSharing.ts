import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { PdfReport } from '../types/report';

interface FileHandOffs {
  share: (uri: string, kind: 'jpeg' | 'pdf') => void;
  previewReport: (report: PdfReport) => void;
  shareReport: (report: PdfReport) => void;
  shareZip: (uri: string) => void;
}

export function useSharing(): FileHandOffs {
  const { t } = useTranslation();
  const { sharing, files } = useServices();
  const showToast = useShowToast();

  function share(uri: string, kind: 'jpeg' | 'pdf' | 'zip'): void {
    sharing.share(uri, kind).catch(() => showToast({ message: t('common.shareFailed') }));
  }

  return {
    share,
    previewReport({ filePath }) {
      sharing
        .preview(files.uriOf(filePath))
        .catch(() => showToast({ message: t('common.noAppForThis') }));
    },
    shareReport: ({ filePath }) => share(files.uriOf(filePath), 'pdf'),
    shareZip: (uri) => share(uri, 'zip'),
  };
}
