import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { Column, Divider, type LayoutProps } from './Layout';
import { useColors } from '../theme/colors';
import { radius } from '../theme/metrics';

export function Card({ style, ...props }: LayoutProps): ReactElement {
  const { divider } = useColors();

  return (
    <Column
      background="surface"
      style={[
        { borderRadius: radius.card, borderWidth: 1, borderColor: divider, overflow: 'hidden' },
        style,
      ]}
      {...props}
    />
  );
}

/** Shows a card with a divider between its rows. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualised list draws its rows one by one. Their slices together look like a `ListCard`. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactElement {
  return (
    <Card
      style={[
        !isFirst && { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
        !isLast && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
      ]}
    >
      {children}
    </Card>
  );
}

/** A panel is the navy background for the main figure of a screen. */
export function Panel({ style, ...props }: LayoutProps): ReactElement {
  return (
    <Column
      background="panel"
      style={[{ borderRadius: radius.panel, overflow: 'hidden' }, style]}
      {...props}
    />
  );
}
