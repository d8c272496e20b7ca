import { type ReactElement, useState } from 'react';

import { SpeedField } from './SpeedField';
import { Choices } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../contexts/SettingsContext';
import type { WorkChoice } from '../../hooks/weather/useWorkChoice';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { workLabel } from '../../i18n/workTexts';
import { parseLimit } from '../../rules/weather/limit';
import { needsDaylight } from '../../rules/weather/work';
import { ACTIVITIES, type Activity } from '../../types/lmra';

/** Names the activity and limit that the weather is shown for, and unfolds to choose another. */
export function WorkSelector({ choice }: { choice: WorkChoice }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const limits = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { work } = choice;
  const caption = joinDistinct(
    t('lmra.activity'),
    needsDaylight(work) ? t('windows.inDaylight') : null,
  );
  const label = workLabel(work, limits, localizer);

  function choose(activity: Activity): void {
    choice.setActivity(activity);
    setIsOpen(false);
  }

  return (
    <Column gap="s">
      <Touchable
        aria-label={`${caption}: ${label}`}
        aria-expanded={isOpen}
        background="surface"
        border="outline"
        corners="control"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row gap="s" paddingX="l" paddingY="icon">
          <Column grow>
            <Text variant="small" color="textMuted">
              {caption}
            </Text>
            <Text variant="label">{label}</Text>
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />
        </Row>
      </Touchable>
      {isOpen && (
        <Choices
          label={t('lmra.activity')}
          options={ACTIVITIES}
          getOptionLabel={(activity) => t(`activities.${activity}`)}
          perRow={2}
          value={work.activity}
          onChange={choose}
        />
      )}
      {work.activity === 'crane' && (
        <SpeedField
          label={t('lmraForm.liftLimit')}
          text={choice.liftLimit}
          parse={parseLimit}
          onChange={choice.setLiftLimit}
        />
      )}
    </Column>
  );
}
