import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconLine } from './IconLine';
import { Column } from './Layout';

/** The swipe is only a shortcut, so the item must also be removable with a button. */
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
        // The list recycles this row for another item, which must not appear swiped open.
        swipeable.current?.reset();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}
