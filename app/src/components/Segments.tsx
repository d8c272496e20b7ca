import type { ReactElement } from 'react';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius } from '../theme/metrics';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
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

        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            background={isChosen ? 'surface' : 'surfaceMuted'}
            border={isChosen ? 'outline' : 'surfaceMuted'}
            corners="tile"
            style={{ flexGrow: 1 }}
            onPress={() => onChange(option)}
          >
            <Row justify="center" paddingX="icon">
              <Text
                variant="label"
                weight={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? 'text' : 'textMuted'}
              >
                {nameOf(option)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
