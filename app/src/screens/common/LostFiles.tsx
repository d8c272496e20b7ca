import { useState, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { BackupPurpose } from '../../types/backup';
import type { LostFile } from '../../types/backupFiles';

const MAX_COLLAPSED_FILES = 5;

interface Props {
  files: LostFile[];
  purpose: BackupPurpose;
  where: 'onPhone' | 'inFile';
}

export function LostFiles({ files, purpose, where }: Props): ReactElement | null {
  const { t, format } = useLocalizer();
  const [showsAll, setShowsAll] = useState(false);
  if (files.length === 0) return null;

  const shown = showsAll ? files : files.slice(0, MAX_COLLAPSED_FILES);
  const showAll = { label: t('backupFiles.showAll'), onPress: () => setShowsAll(true) };

  return (
    <Notice
      tone="caution"
      title={t(`${purpose}.lostFiles.${where}`, { count: files.length })}
      detail={t(`${purpose}.lostFiles.${where}Hint`)}
      action={shown.length < files.length ? showAll : undefined}
    >
      {shown.map(({ filePath, kind, number, label, job }) => (
        <Text key={filePath} variant="caption">
          {t('backupFiles.fileOfJob', {
            file: joinDistinct(t(`backupFiles.kinds.${kind}`, { number }), label),
            job: joinDistinct(job.title, job.turbineName, format.date(job.date)),
          })}
        </Text>
      ))}
    </Notice>
  );
}
