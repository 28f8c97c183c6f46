const CAP_HEIGHT_RATIO = 0.727;
const LETTER_SPACING_RATIO = 0.1;
const DEFAULT_SCALE_X = 0.86;

export interface LabelStyle {
  color: string;
  /** Height of a capital letter. */
  height: number;
  /** Which end of the text lies at `x`. Defaults to `middle`. */
  anchor?: 'start' | 'middle' | 'end';
  scaleX?: number;
}

/** Draws `text` condensed and letter-spaced like road lettering, with its capitals centred on `centerY`. */
export function drawLabel(text: string, x: number, centerY: number, style: LabelStyle): string {
  const { color, height, anchor = 'middle', scaleX = DEFAULT_SCALE_X } = style;
  const size = height / CAP_HEIGHT_RATIO;
  return (
    `<text transform="translate(${x} ${centerY + height / 2}) scale(${scaleX} 1)" font-family="Inter" font-weight="700" ` +
    `font-size="${size}" letter-spacing="${size * LETTER_SPACING_RATIO}" text-anchor="${anchor}" fill="${color}">${text}</text>`
  );
}
