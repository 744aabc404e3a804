import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

const PADDING = { paddingHorizontal: 12, paddingBottom: 16 };
/** Left on, the list would hold on to its top row and put new ones above the view. */
const NO_ANCHOR = { disabled: true };

/** A list that draws only the rows in view. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}
