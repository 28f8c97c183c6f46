// Text in Inter Bold, the only font that the renderer loads.
const CAP_HEIGHT_RATIO = 0.727;
const DEFAULT_LETTER_SPACING_EM = 0.1;
const DEFAULT_SCALE_X = 0.86;

export interface LabelStyle {
  color: string;
  /** Height of a capital letter. */
  height: number;
  /** Which end of the text lies at `x`. Defaults to `middle`. */
  anchor?: 'start' | 'middle' | 'end';
  scaleX?: number;
  letterSpacingEm?: number;
}

/** Draws `text` condensed and letter-spaced like road lettering, with its capitals centred on `centerY`. */
export function drawLabel(text: string, x: number, centerY: number, style: LabelStyle): string {
  const {
    color,
    height,
    anchor = 'middle',
    scaleX = DEFAULT_SCALE_X,
    letterSpacingEm = DEFAULT_LETTER_SPACING_EM,
  } = style;
  const fontSize = height / CAP_HEIGHT_RATIO;
  return (
    `<text transform="translate(${x} ${centerY + height / 2}) scale(${scaleX} 1)" font-family="Inter" font-weight="700" ` +
    `font-size="${fontSize}" letter-spacing="${fontSize * letterSpacingEm}" text-anchor="${anchor}" fill="${color}">${text}</text>`
  );
}

/** Draws `text` without letter spacing, centred on `centerX` and standing on `baselineY`. */
export function drawText(
  text: string,
  centerX: number,
  baselineY: number,
  fontSize: number,
  color: string,
  scaleX = 1,
): string {
  const height = fontSize * CAP_HEIGHT_RATIO;
  return drawLabel(text, centerX, baselineY - height / 2, { color, height, scaleX, letterSpacingEm: 0 });
}

/** Draws a distance such as "300 м": tightly set digits and a smaller unit. */
export function drawDistance(meters: number, x: number, centerY: number, style: LabelStyle): string {
  const markup = `${meters}<tspan font-size="45%">&#160;</tspan><tspan font-size="88%">м</tspan>`;
  return drawLabel(markup, x, centerY, { letterSpacingEm: 0.02, ...style });
}

/** Draws a period such as "8.00–17.30" with its minutes smaller than its hours. */
export function drawPeriod(period: string, x: number, centerY: number, style: LabelStyle): string {
  const markup = period.replace(/\.(\d\d)/g, '.<tspan font-size="80%">$1</tspan>');
  return drawLabel(markup, x, centerY, { letterSpacingEm: 0.02, ...style });
}
