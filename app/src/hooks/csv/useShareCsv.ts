import { type CsvRow, toCsv } from './toCsv';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { mutationKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

/** Writes the rows to a file of this name, and opens the share sheet. */
export function useShareCsv(fileName: string, readRows: () => Promise<CsvRow[]>): Mutation {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { files, sharing } = useServices();
  const showToast = useShowToast();

  async function share(): Promise<void> {
    const csv = toCsv(await readRows(), localizer);
    const file = await files.startExport(fileName);
    await file.append(new TextEncoder().encode(csv));
    await sharing.share(await file.close(), 'csv');
  }

  return useAppMutation({
    mutationKey: mutationKeys.exportFile,
    exclusive: true,
    mutationFn: share,
    onError: (error) => showToast({ message: failureMessage(t, t('common.shareFailed'), error) }),
  });
}
