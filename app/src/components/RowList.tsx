import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Layout';

/** Renders a virtualised list with dividers. A row can be tapped while the keyboard is open. */
export function RowList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list keeps its top row in place, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom: bottom }}
      {...props}
    />
  );
}
