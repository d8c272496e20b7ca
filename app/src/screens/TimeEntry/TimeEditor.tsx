import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockFields } from './ClockFields';
import { DurationNotice } from './DurationNotice';
import { PeopleField } from './PeopleField';
import { Field } from '../../components/Field';
import { NumberField } from '../../components/NumberField';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import type { EntrySlot } from '../../hooks/sheet/useEntryForm';
import { useTimeForm } from '../../hooks/times/useTimeForm';
import type { TimeInput } from '../../rules/times/input';
import { distinctPeople } from '../../rules/times/people';
import { TIME_KINDS } from '../../types/timeEntry';
import { DayField } from '../common/DayField';
import { EntryFrame } from '../common/EntryFrame';
import { TimeOverlaps } from '../common/TimeOverlaps';

interface Props {
  slot: EntrySlot<'times'>;
  start: TimeInput;
  knownNames: string[];
  onNext: () => void;
}

export function TimeEditor({ slot, start, knownNames, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useTimeForm(slot, start);
  const { input, parsed, change } = form;
  // A name is saved letter by letter, and must not join the offered ones meanwhile.
  const [offeredNames] = useState(() => distinctPeople([...start.chosenNames, ...knownNames]));

  return (
    <EntryFrame
      form={form}
      nextLabel={t('timeForm.next')}
      deleteLabel={t('timeForm.delete')}
      deleteQuestion={t('timeForm.deleteTitle')}
      onNext={onNext}
    >
      <Segments
        label={t('timeForm.kind')}
        options={TIME_KINDS}
        getOptionLabel={(kind) => t(`times.kinds.${kind}`)}
        value={input.kind}
        onChange={(kind) => change({ kind })}
      />
      <DayField day={input.day} onChange={(day) => change({ day })} />
      <ClockFields form={form} />
      {input.kind === 'travel' && (
        <NumberField
          label={t('timeForm.distance')}
          unit="km"
          value={input.distance}
          problem={parsed.distanceProblem}
          onChangeText={(distance) => change({ distance })}
        />
      )}
      <Field
        label={t('timeForm.break')}
        variant="figure"
        inputMode="numeric"
        after={<Text color="textMuted">{t('timeForm.minutesUnit')}</Text>}
        value={input.break}
        error={parsed.breakProblem ? t(`timeForm.problems.${parsed.breakProblem}`) : undefined}
        onChangeText={(text) => change({ break: text })}
      />
      {parsed.entry && (
        <>
          <DurationNotice entry={parsed.entry} />
          <TimeOverlaps jobId={slot.jobId} entry={parsed.entry} />
        </>
      )}
      <PeopleField form={form} offeredNames={offeredNames} />
    </EntryFrame>
  );
}
