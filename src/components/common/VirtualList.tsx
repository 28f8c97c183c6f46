import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { GUTTER } from '../../styles/tokens';
import { ListCell } from './ListCell';

export const LIST_DEFAULT_PROPS = {
  CellRendererComponent: ListCell,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: 24 },
} as const;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, for example with the query or the sort order. */
  resetKey?: string;
}

export function VirtualList<Item>({ resetKey, ...props }: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      {...LIST_DEFAULT_PROPS}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
