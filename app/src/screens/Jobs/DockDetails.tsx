import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Column } from '../../components/Layout';

const MAX_SHARE_OF_SCREEN = 0.35;

/** Long details scroll, so that the dock's buttons stay on the screen. */
export function DockDetails({ children }: PropsWithChildren): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: MAX_SHARE_OF_SCREEN * height }}
    >
      <Column gap="s">{children}</Column>
    </ScrollView>
  );
}
