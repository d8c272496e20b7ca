import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Layout';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { ScrollBody } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import type { EntryForm } from '../../hooks/sheet/useEntryForm';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props<Input> extends PropsWithChildren {
  form: EntryForm<Input>;
  nextLabel: string;
  deleteLabel: string;
  deleteQuestion: string;
  onNext: () => void;
}

/** Puts Delete below an entry's fields, and Next, Done and any problem in the dock. */
export function EntryFrame<Input>({
  form,
  nextLabel,
  deleteLabel,
  deleteQuestion,
  onNext,
  children,
}: Props<Input>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isCompact = useIsCompactLayout();
  const close = () => navigation.goBack();

  return (
    <>
      <ScrollBody>
        {children}
        {form.isSaved && (
          <TextButton
            icon="trash-can-outline"
            color="stop"
            label={deleteLabel}
            onPress={() =>
              confirm({ title: deleteQuestion, action: 'delete' }, () => form.remove(close))
            }
          />
        )}
      </ScrollBody>
      <Dock>
        {form.hasTriedToFinish && <FieldError message={form.problem ?? undefined} />}
        {form.saveError ? (
          <SaveErrorNotice error={form.saveError} onRetry={form.retry} />
        ) : (
          <Row wrap gap="s">
            <Button
              grow
              variant="soft"
              label={isCompact ? t('common.next') : nextLabel}
              onPress={() => form.finish(onNext)}
            />
            <Button grow label={t('common.done')} onPress={() => form.finish(close)} />
          </Row>
        )}
      </Dock>
    </>
  );
}
