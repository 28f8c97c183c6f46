import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_WIDTH = 300;

/** The window's width divided by the system text scale: the width that text of normal size would see. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when system text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useTextWidth() < LARGE_TEXT_WIDTH;
}
