import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { LIST_DEFAULT_PROPS } from './VirtualList';

/** Each new object scrolls the list, even to the same index. */
export interface ScrollTarget {
  index: number;
}

interface ReaderListProps<Item> extends FlashListProps<Item> {
  scrollTarget?: ScrollTarget;
}

/**
 * A virtualized document that opens at `scrollTarget` and jumps when it changes. FlashList's `initialScrollIndex`
 * misplaces rows of very different heights, so the list loads at its top and then scrolls.
 */
export function ReaderList<Item>({ scrollTarget, ...props }: ReaderListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || !scrollTarget) return;
    void listRef.current?.scrollToIndex({ index: scrollTarget.index, animated: false });
  }, [isLoaded, scrollTarget]);

  return <FlashList ref={listRef} {...LIST_DEFAULT_PROPS} onLoad={() => setIsLoaded(true)} {...props} />;
}
