import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Layout';

/** A virtualised list with lines between its rows. A tap on a row works with the keyboard open. */
export function RowList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list follows its top row, and a new first row would be out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom: bottom }}
      {...props}
    />
  );
}
