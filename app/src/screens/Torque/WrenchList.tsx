import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useChangeTorqueEntries, useTorqueEntries } from '../../contexts/TorqueContext';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { chartRange } from '../../i18n/wrenchFacts';
import { space } from '../../theme/metrics';
import type { Wrench } from '../../types/torque';

interface Props {
  wrenches: Wrench[];
  chosen: Wrench | undefined;
}

export function WrenchList({ wrenches, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNone = wrenches.length === 0;

  return (
    <Section title={t('wrenches.title')}>
      {hasNone ? (
        <Hint>{t('wrenches.none')}</Hint>
      ) : (
        <ListCard>
          {wrenches.map((wrench) => (
            <WrenchRow key={wrench.id} wrench={wrench} isChosen={wrench === chosen} />
          ))}
        </ListCard>
      )}
      <Button
        icon="plus"
        variant={hasNone ? 'primary' : 'soft'}
        label={t('wrenches.add')}
        onPress={() => navigation.navigate('Wrench', {})}
      />
    </Section>
  );
}

function WrenchRow({ wrench, isChosen }: { wrench: Wrench; isChosen: boolean }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { unit } = useTorqueEntries();
  const change = useChangeTorqueEntries();
  const range = chartRange(wrench, unit, localizer);

  return (
    <Row style={{ paddingRight: space.s }}>
      <Touchable
        role="radio"
        aria-label={joinDistinct(wrench.name, range)}
        aria-checked={isChosen}
        style={{ flex: 1 }}
        onPress={() => change({ wrenchId: wrench.id })}
      >
        <Row gap="m" paddingX="l" paddingY="m">
          <Icon
            name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
            color={isChosen ? 'primary' : 'outline'}
            size="header"
          />
          <ListItemText title={wrench.name} detail={range} />
        </Row>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color="primary"
        label={localizer.t('wrenches.editNamed', { name: wrench.name })}
        onPress={() => navigation.navigate('Wrench', { wrench })}
      />
    </Row>
  );
}
