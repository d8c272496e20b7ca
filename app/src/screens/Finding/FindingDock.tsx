import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Layout';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import type { FindingForm } from '../../hooks/findings/useFindingForm';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props {
  form: FindingForm;
  onNext: () => void;
  onDone: () => void;
}

/** The form is longer than the screen, so its problems are said in the dock, which is always in view. */
export function FindingDock({ form, onNext, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { saveError, obstacle, retry, finish } = form;

  if (saveError) {
    return (
      <Dock>
        <SaveErrorNotice error={saveError} onRetry={retry} />
      </Dock>
    );
  }

  return (
    <Dock>
      {obstacle && <FieldError message={t(`findingForm.obstacles.${obstacle}`)} />}
      <Row wrap gap="s">
        <Button
          grow
          variant="soft"
          label={t(isCompact ? 'findingForm.nextShort' : 'findingForm.next')}
          onPress={() => finish(onNext)}
        />
        <Button grow label={t('common.done')} onPress={() => finish(onDone)} />
      </Row>
    </Dock>
  );
}
