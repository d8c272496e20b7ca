import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Dock } from '../../components/Dock';
import { Column } from '../../components/Layout';

const MAX_DETAILS_SHARE_OF_SCREEN = 0.45;

interface Props extends PropsWithChildren {
  /** With details, the dock covers the list and scrolls them, so that large text cannot push its buttons away. */
  details?: ReactNode;
}

export function SelectionDock({ details, children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  if (!details) return <Dock>{children}</Dock>;

  return (
    <Column style={styles.overList}>
      <Dock>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: MAX_DETAILS_SHARE_OF_SCREEN * height }}
        >
          <Column gap="s">{details}</Column>
        </ScrollView>
        {children}
      </Dock>
    </Column>
  );
}

const styles = StyleSheet.create({
  overList: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
