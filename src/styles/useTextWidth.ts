import { useWindowDimensions } from 'react-native';

const NARROW_TEXT_WIDTH = 356;
const LARGE_TEXT_WIDTH = 300;

/** The window's width divided by the system text scale: the width that text of normal size would see. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, or with enlarged text, where half a row has no room for an icon beside its text. */
export function useIsNarrow(): boolean {
  return useTextWidth() < NARROW_TEXT_WIDTH;
}

/** True when system text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useTextWidth() < LARGE_TEXT_WIDTH;
}
