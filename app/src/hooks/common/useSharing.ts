import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { PdfReport } from '../../types/report';

interface ShareActions {
  /** `onClosed` is called when the share sheet has closed, which does not mean that the file was sent. */
  share: (uri: string, kind: 'jpeg' | 'pdf' | 'zip', onClosed?: () => void) => void;
  previewReport: (report: PdfReport) => void;
  shareReport: (report: PdfReport) => void;
}

export function useSharing(): ShareActions {
  const { t } = useTranslation();
  const { sharing, files, logger } = useServices();
  const showToast = useShowToast();

  function reportFailure(opening: Promise<void>, message: string): void {
    opening.catch((error: unknown) => {
      logger.error('shareFile', error);
      showToast({ message });
    });
  }

  function share(uri: string, kind: 'jpeg' | 'pdf' | 'zip', onClosed?: () => void): void {
    reportFailure(sharing.share(uri, kind).then(onClosed), t('common.shareFailed'));
  }

  return {
    share,
    previewReport({ filePath }) {
      reportFailure(sharing.preview(files.uriOf(filePath)), t('common.noAppForThis'));
    },
    shareReport: ({ filePath }) => share(files.uriOf(filePath), 'pdf'),
  };
}
