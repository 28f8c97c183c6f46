import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * FlashList's row container. It drops a layout event that arrives after the list has shrunk below `index`, on which
 * FlashList throws "index out of bounds" (https://github.com/Shopify/flash-list/issues/2291).
 */
export function ListCell({ onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function forwardLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(props.index)) onLayout?.(event);
  }

  return <View {...props} onLayout={forwardLayout} />;
}
