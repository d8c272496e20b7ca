import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { PartSuggestions } from './PartSuggestions';
import { QuantityFields } from './QuantityFields';
import { SerialNumberFields } from './SerialNumberFields';
import { Field } from '../../components/Field';
import { type EntrySlot, useEntryForm } from '../../hooks/sheet/useEntryForm';
import { usePartSuggestions } from '../../hooks/sheet/usePartSuggestions';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { blankPart, parsePart, type PartInput } from '../../rules/parts/input';
import type { EarlierPart } from '../../types/part';
import { EntryFrame } from '../common/EntryFrame';

type SearchedField = 'name' | 'articleNumber';

interface Props {
  slot: EntrySlot<'parts'>;
  onNext: () => void;
}

export function PartEditor({ slot, onNext }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const [opened] = useState(slot.saved ?? blankPart(slot.id));
  const start: PartInput = { ...opened, quantity: format.fieldNumber(opened.quantity) };
  const form = useEntryForm(slot, start, (typed) => {
    const { part, problem } = parsePart(typed, opened.quantity);

    return { entry: part, problem: problem && t(`parts.problems.${problem}`) };
  });
  const { input, change } = form;
  const lacksName = form.hasTriedToFinish && parsePart(input, opened.quantity).problem === 'name';

  const [searchedField, setSearchedField] = useState<SearchedField | null>(null);
  const searchedText = searchedField ? input[searchedField] : '';
  const suggestions = usePartSuggestions(slot.id, searchedText);

  function search(field: SearchedField, text: string): void {
    setSearchedField(field);
    change({ [field]: text });
  }

  function pick(part: EarlierPart): void {
    Keyboard.dismiss();
    setSearchedField(null);
    change(part);
  }

  const suggestionList = <PartSuggestions parts={suggestions} typed={searchedText} onPick={pick} />;

  return (
    <EntryFrame
      form={form}
      nextLabel={t('parts.next')}
      deleteLabel={t('parts.delete')}
      deleteQuestion={t('parts.deleteQuestion')}
      onNext={onNext}
    >
      <Field
        autoFocus={!form.isSaved}
        autoCorrect={false}
        label={t('parts.name')}
        placeholder={t('parts.namePlaceholder')}
        error={lacksName ? t('parts.nameMissing') : undefined}
        below={searchedField === 'name' && suggestionList}
        value={input.name}
        onChangeText={(text) => search('name', text)}
      />
      <QuantityFields input={input} onChange={change} />
      <Field
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('parts.articleNumber')}
        aside={t('common.optional')}
        below={searchedField === 'articleNumber' && suggestionList}
        value={input.articleNumber}
        onChangeText={(text) => search('articleNumber', text)}
      />
      <SerialNumberFields input={input} onChange={change} />
    </EntryFrame>
  );
}
