import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type LayoutRectangle, type ScrollView } from 'react-native';

/** The tallest note field with its counter, which ends each card. */
const NOTE_AREA_HEIGHT = 200;

/** Keeps the focused note above the keyboard by scrolling it to the top of the list. */
export function useNoteScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const layoutsByItemId = useRef(new Map<string, LayoutRectangle>());
  const focusedItemId = useRef('');

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const layout = layoutsByItemId.current.get(focusedItemId.current);
      if (layout) scrollRef.current?.scrollTo({ y: layout.y + layout.height - NOTE_AREA_HEIGHT });
    });
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    recordLayout: (itemId: string, event: LayoutChangeEvent) =>
      layoutsByItemId.current.set(itemId, event.nativeEvent.layout),
    recordNoteFocus: useCallback((itemId: string) => {
      focusedItemId.current = itemId;
    }, []),
  };
}
