import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { size } from '../../theme/metrics';

const ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface Props extends PropsWithChildren {
  role: keyof typeof ICONS;
  /** A screen reader says this in place of the children. */
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, checked, onPress, children }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      background={checked ? 'primarySoft' : 'surface'}
      style={{ minHeight: size.control }}
      onPress={onPress}
    >
      <Row gap="m" paddingX="l" paddingY="m">
        <Icon
          name={ICONS[role][checked ? 'on' : 'off']}
          color={checked ? 'primary' : 'outline'}
          size="header"
        />
        <Column grow>{children}</Column>
      </Row>
    </Touchable>
  );
}
