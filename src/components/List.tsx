import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';

import { GUTTER } from '@/theme/spacing';

type Props<T> = Omit<FlashListProps<T>, 'onScroll'> & {
  ref?: Ref<FlashListRef<T>>;
  /** Of the content, however few rows there are. */
  minHeight?: number;
};

const PADDING = { paddingHorizontal: GUTTER, paddingBottom: 16 };
/** Left on, the list would hold on to its top row and put new ones above the view. */
const NO_ANCHOR = { disabled: true };

const ONLY_IN_VIEW = { drawDistance: 0, maxItemsInRecyclePool: 0 };
const AHEAD_OF_SCROLL = { drawDistance: 250, maxItemsInRecyclePool: 20 };

/** New data is drawn only as far as can be seen. Spare rows wait until the player scrolls it. */
export function List<T>({ minHeight, ...props }: Props<T>): ReactNode {
  const [scrolledData, setScrolledData] = useState<typeof props.data>();
  return (
    <FlashList
      contentContainerStyle={{ ...PADDING, minHeight }}
      maintainVisibleContentPosition={NO_ANCHOR}
      onScroll={() => setScrolledData(props.data)}
      {...(scrolledData === props.data ? AHEAD_OF_SCROLL : ONLY_IN_VIEW)}
      {...props}
    />
  );
}
