import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, space } from '../theme/metrics';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, detail, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      background={checked ? 'primarySoft' : 'surface'}
      style={{ minHeight: size.control }}
      onPress={() => onChange(!checked)}
    >
      <Row gap="m" paddingX="l" paddingY="m">
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checked ? 'primary' : 'outline'}
          size="header"
        />
        <Row grow wrap justify="space-between" style={{ columnGap: space.m }}>
          <Text weight="medium">{label}</Text>
          {detail !== undefined && <Text color="textMuted">{detail}</Text>}
        </Row>
      </Row>
    </Touchable>
  );
}
