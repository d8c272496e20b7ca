import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/ServicesContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';

interface Props {
  label: string;
  removeLabel: string;
  day: string | null;
  onChange: (day: string | null) => void;
}

export function OptionalDayField({ label, removeLabel, day, onChange }: Props): ReactElement {
  const { t, format, language } = useLocalizer();
  const { DayPicker, now } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section title={label} aside={t('common.optional')}>
      <Row align="stretch" gap="s">
        <Column grow>
          <Button
            variant="outline"
            icon="calendar-outline"
            label={day === null ? t('common.chooseDay') : format.weekdayAndDate(day)}
            onPress={() => {
              Keyboard.dismiss();
              setIsPicking(!isPicking);
            }}
          />
        </Column>
        {day !== null && (
          <IconButton
            icon="close"
            label={removeLabel}
            color="primary"
            background="primarySoft"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isPicking && (
        <DayPicker
          day={day ?? berlinDay(now())}
          language={language}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
