import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import type { AutosavedText } from '../../hooks/common/useAutosavedText';
import { fitCaption, MAX_CAPTION_LENGTH } from '../../rules/photos';

export function CaptionField({
  caption: { text, changeText, saveError, retry },
}: {
  caption: AutosavedText;
}): ReactElement {
  const { t } = useTranslation();
  const { length } = fitCaption(text);
  const excess = length - MAX_CAPTION_LENGTH;

  return (
    <>
      <Field
        multiline
        startsShort
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t('photos.caption')}
        aside={t('common.countOf', { done: length, total: MAX_CAPTION_LENGTH })}
        placeholder={t('photos.captionPlaceholder')}
        value={text}
        error={
          excess > 0 ? t('photos.captionTooLong', { max: MAX_CAPTION_LENGTH, excess }) : undefined
        }
        onChangeText={changeText}
      />
      {saveError && <SaveErrorNotice error={saveError} onRetry={retry} />}
    </>
  );
}
