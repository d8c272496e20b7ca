import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { NotSaved } from '../../components/NotSaved';
import type { SavedText } from '../../hooks/useSavedText';
import { fitCaption, LONGEST_CAPTION } from '../../rules/photos';

export function CaptionField({
  caption: { text, type, saveError, retry },
}: {
  caption: SavedText;
}): ReactElement {
  const { t } = useTranslation();
  const { length } = fitCaption(text);
  const excess = length - LONGEST_CAPTION;

  return (
    <>
      <Field
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t('photos.caption')}
        aside={t('common.countOf', { done: length, total: LONGEST_CAPTION })}
        placeholder={t('photos.captionPlaceholder')}
        value={text}
        error={
          excess > 0 ? t('photos.captionTooLong', { max: LONGEST_CAPTION, excess }) : undefined
        }
        onChangeText={type}
      />
      {saveError && <NotSaved error={saveError} onRetry={retry} />}
    </>
  );
}
