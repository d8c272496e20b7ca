import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius } from '../theme/metrics';
import { useIsCompactLayout } from '../theme/useIsCompactLayout';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

interface Props<Value extends string> extends ChoiceProps<Value> {
  /** With icons, the names are set smaller below them, so that five options fit in a row. */
  icons?: Record<Value, IconName>;
}

export function Segments<Value extends string>({
  label,
  options,
  icons,
  getOptionLabel,
  value,
  onChange,
}: Props<Value>): ReactElement {
  // With large text, options that have icons take two even rows and drop the icons.
  const takesTwoRows = useIsCompactLayout() && icons !== undefined;
  const flexBasis = takesTwoRows ? (`${90 / Math.ceil(options.length / 2)}%` as const) : 'auto';
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      background="surfaceMuted"
      padding="hair"
      style={{ borderRadius: radius.control }}
    >
      {options.map((option) => {
        const isChosen = option === value;
        const icon = takesTwoRows ? undefined : icons?.[option];

        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={isChosen}
            background={isChosen ? 'surface' : 'surfaceMuted'}
            border={isChosen ? 'outline' : 'surfaceMuted'}
            corners="tile"
            style={{ flexGrow: 1, flexBasis }}
            onPress={() => onChange(option)}
          >
            <Column align="center" paddingX={icons ? 'hair' : 'icon'} paddingY="icon">
              {icon && <Icon name={icon} color={isChosen ? 'primary' : 'textMuted'} />}
              <Text
                variant={icons ? 'small' : 'label'}
                weight={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? 'text' : 'textMuted'}
              >
                {getOptionLabel(option)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}
