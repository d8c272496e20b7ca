import type { ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

interface Props {
  title: string;
  detail?: string;
  color?: ColorName;
}

/** Shows the title and the detail of a row, and takes the row's remaining width. */
export function ListItemText({ title, detail = '', color }: Props): ReactElement {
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
