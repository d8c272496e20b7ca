import type { PropsWithChildren, ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

interface Props extends PropsWithChildren {
  title: string;
  text: string;
}

/** Shows a card with a paragraph, followed by one row for each child. */
export function Topic({ title, text, children }: Props): ReactElement {
  return (
    <ListCard>
      <Column gap="xs" padding="l">
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text>{text}</Text>
      </Column>
      {children}
    </ListCard>
  );
}
