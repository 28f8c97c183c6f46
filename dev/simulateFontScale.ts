import { Dimensions } from 'react-native';

/** Stands in for the phone's system text size: text is sized in rem, and layouts read `fontScale`. */
export function simulateFontScale(fontScale: number): void {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  // react-native-web always reports a fontScale of 1, in a new object after each resize.
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
