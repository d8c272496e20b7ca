import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Field } from '../../components/Field';
import { Hint } from '../../components/Hint';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen, ScrollBody } from '../../components/Screen';
import { useSiteNotes, useSiteNoteText } from '../../hooks/site/useSiteNotes';
import { isRegisterNumber } from '../../rules/emergency';
import { toDialableNumber } from '../../rules/phoneNumber';
import type { ScreenProps } from '../../types/navigation';
import type { SiteNoteField, SiteNotes } from '../../types/siteNotes';

export function SiteNotesScreen({ navigation, route }: ScreenProps<'SiteNotes'>): ReactElement {
  const { t } = useTranslation();
  const { turbineId, label } = route.params;
  const query = useSiteNotes(turbineId);

  return (
    <Screen>
      <BackHeader
        title={t('siteNotes.title')}
        subtitle={label}
        onBack={() => navigation.goBack()}
      />
      <QueryBoundary query={query}>
        {(notes) => <NoteFields turbineId={turbineId} notes={notes} />}
      </QueryBoundary>
      <Dock>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Dock>
    </Screen>
  );
}

interface Site {
  turbineId: string;
  notes: SiteNotes;
}

function NoteFields(site: Site): ReactElement {
  const { t } = useTranslation();
  const { controlRoom, towerId } = site.notes;
  const toDial = toDialableNumber(controlRoom);

  return (
    <ScrollBody>
      <NoteField
        {...site}
        field="towerId"
        aside={t('common.savedAsTyped')}
        autoCapitalize="characters"
        autoCorrect={false}
        error={isRegisterNumber(towerId) ? t('siteNotes.registerNumber') : undefined}
      />
      <Hint>{t('siteNotes.towerIdHint')}</Hint>
      <NoteField {...site} field="controlRoom" inputMode="tel" />
      <Hint>
        {toDial === null ? t('siteNotes.numberHint') : t('siteNotes.dials', { number: toDial })}
      </Hint>
      <NoteField
        {...site}
        field="access"
        multiline
        placeholder={t('siteNotes.accessPlaceholder')}
      />
    </ScrollBody>
  );
}

interface NoteFieldProps extends Site, Omit<ComponentProps<typeof Field>, 'label'> {
  field: SiteNoteField;
}

function NoteField({ turbineId, notes, field, ...input }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { text, changeText, saveError, retry } = useSiteNoteText(turbineId, field, notes[field]);

  return (
    <>
      <Field
        label={t(`siteNotes.fields.${field}`)}
        value={text}
        onChangeText={changeText}
        {...input}
      />
      {saveError && <SaveErrorNotice error={saveError} onRetry={retry} />}
    </>
  );
}
