import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StrayFileItem } from './StrayFileItem';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { useDiscardStrayFiles, type StrayFile } from '../../hooks/backup/useStrayFiles';
import { useConfirm } from '../../hooks/common/useConfirm';

export function StrayFileList({ files }: { files: StrayFile[] }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const discard = useDiscardStrayFiles();
  const photos = files.filter(({ kind }) => kind === 'jpeg');

  function titleOf(file: StrayFile): string {
    return file.kind === 'pdf'
      ? file.name
      : t('strayFiles.photo', { number: photos.indexOf(file) + 1 });
  }

  function confirmDiscard(title: string, chosen: StrayFile[]): void {
    confirm({ title, action: 'discard' }, () => discard.mutate(chosen));
  }

  return (
    <RowList
      data={files}
      keyExtractor={({ uri }) => uri}
      ListHeaderComponent={
        <Column paddingX="l" paddingY="s">
          <Hint>{t('strayFiles.hint')}</Hint>
        </Column>
      }
      renderItem={({ item }) => (
        <StrayFileItem
          file={item}
          title={titleOf(item)}
          onDiscard={() =>
            confirmDiscard(t('strayFiles.discardOne', { name: titleOf(item) }), [item])
          }
        />
      )}
      ListFooterComponent={
        files.length > 1 ? (
          <Column padding="l">
            <ListCard>
              <ActionRow
                kind="deletes"
                icon="trash-can-outline"
                title={t('strayFiles.discardAll')}
                busy={discard.isPending}
                onPress={() =>
                  confirmDiscard(t('strayFiles.discardAllTitle', { total: files.length }), files)
                }
              />
            </ListCard>
          </Column>
        ) : null
      }
    />
  );
}
