import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/settings/useLanguage';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { dayAfter } from '../../rules/berlin';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props {
  day: string;
  onChange: (day: string) => void;
}

/**
 * The arrows are easy to use with gloves. The phone's calendar is for a day that is further off.
 */
export function DayField({ day, onChange }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { DayPicker } = useServices();
  const language = useLanguage();
  const isCompactLayout = useIsCompactLayout();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section title={t('jobForm.date')}>
      <Row align="stretch" gap="s">
        <IconButton
          icon="chevron-left"
          label={t('common.previousDay')}
          repeatable
          color="primary"
          background="primarySoft"
          onPress={() => onChange(dayAfter(day, -1))}
        />
        <Column grow>
          <Button
            variant="outline"
            icon={isCompactLayout ? undefined : 'calendar-outline'}
            label={format.weekdayAndDate(day)}
            onPress={() => {
              Keyboard.dismiss();
              setIsPicking(!isPicking);
            }}
          />
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('common.nextDay')}
          repeatable
          color="primary"
          background="primarySoft"
          onPress={() => onChange(dayAfter(day, 1))}
        />
      </Row>
      {isPicking && (
        <DayPicker
          day={day}
          language={language}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
