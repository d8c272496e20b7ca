import type { ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

interface Props {
  title: string;
  detail?: string;
  color?: ColorName;
}

/** The text of a row. It takes the room that the row has left. */
export function TwoLines({ title, detail = '', color }: Props): ReactElement {
  return (
    <Column grow>
      <Text variant="label" color={color}>
        {title}
      </Text>
      {detail !== '' && (
        <Text variant="caption" color={color === 'onPanel' ? 'onPanelMuted' : 'textMuted'}>
          {detail}
        </Text>
      )}
    </Column>
  );
}
