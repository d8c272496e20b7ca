import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconLine } from './IconLine';
import { Column } from './Layout';

/** A shortcut only. Whatever is wrapped in it also needs a button that removes it. */
export function SwipeToRemove({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove: () => void }>): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => (
        <Column aria-hidden justify="center" paddingX="xxl">
          <IconLine icon="delete-outline" color="stop" weight="semibold">
            {t('common.remove')}
          </IconLine>
        </Column>
      )}
      onSwipeableOpen={() => {
        // A list hands this row to the next item, which must not arrive swiped open.
        swipeable.current?.reset();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}
