/** A vector picture. `body` is SVG markup in a `width` by `height` coordinate system. */
export interface Drawing {
  width: number;
  height: number;
  body: string;
}

export const COLORS = {
  white: '#FFFFFF',
  black: '#161616',
  red: '#E31B1B',
  blue: '#0B5CC6',
  yellow: '#FFC20E',
  green: '#049140',
  orange: '#F57C00',
  asphalt: '#55595E',
} as const;

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(centerX: number, centerY: number, radius: number, fill: string): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function strokePath(
  pathData: string,
  color: string,
  width: number,
  cap: 'butt' | 'round' = 'butt',
): string {
  const join = cap === 'round' ? 'round' : 'miter';
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${cap}" stroke-linejoin="${join}"/>`;
}

/** Draws `text` centred on `centerX` in the bundled Inter. `scaleX` below 1 condenses it. */
export function drawText(
  text: string,
  centerX: number,
  baselineY: number,
  size: number,
  fill: string,
  scaleX = 1,
): string {
  return `<text transform="translate(${centerX} ${baselineY}) scale(${scaleX} 1)" font-family="Inter" font-weight="700" font-size="${size}" text-anchor="middle" fill="${fill}">${text}</text>`;
}

/** Moves the origin of `body` to (`x`, `y`) and scales it. */
export function translateShape(body: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${body}</g>`;
}

export function rotateShape(body: string, degrees: number, centerX = 0, centerY = 0): string {
  return `<g transform="rotate(${degrees} ${centerX} ${centerY})">${body}</g>`;
}

/** Reflects `body` across the vertical line at `axisX`. */
export function mirrorShape(body: string, axisX = 0): string {
  return `<g transform="translate(${2 * axisX} 0) scale(-1 1)">${body}</g>`;
}

/** Keeps the part of `body` inside `pathData`. The clip id derives from the path, so nested drawings cannot collide. */
export function clipShape(body: string, pathData: string): string {
  const id = `clip-${pathData.replace(/[^\w.-]+/g, '_')}`;
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${body}</g>`;
}

/** Strokes `pathData` with dashes of `dashLength` separated by `gapLength`, starting with a dash. */
export function strokeDashedPath(
  pathData: string,
  color: string,
  width: number,
  dashLength: number,
  gapLength: number,
): string {
  return `<g stroke-dasharray="${dashLength} ${gapLength}">${strokePath(pathData, color, width)}</g>`;
}

/** Concatenates `drawItem(index)` for each index below `count`. */
export function repeatShape(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}
