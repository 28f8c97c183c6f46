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
  gray: '#808080',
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

/** Fills `pathData` and rounds its convex corners, which grows the shape by `radius`. */
export function fillRoundedPath(pathData: string, color: string, radius: number): string {
  return fillPath(pathData, color) + strokePath(pathData, color, 2 * radius, 'round');
}

/** Draws an unfilled circle whose stroke is centred on `radius`. */
export function drawRing(x: number, y: number, radius: number, color: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Returns the path data of an axis-aligned ellipse, or of a circle when `radiusY` is omitted. */
export function buildEllipsePath(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  const [left, right] = [centerX - radiusX, centerX + radiusX];
  return `M${left} ${centerY}${arc} ${right} ${centerY}${arc} ${left} ${centerY}Z`;
}

/** Returns the path data of a rectangle with rounded corners. */
export function buildRoundedRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y} H${right - radius} ${arc} ${right} ${y + radius} V${bottom - radius} ${arc} ${right - radius} ${bottom} ` +
    `H${x + radius} ${arc} ${x} ${bottom - radius} V${y + radius} ${arc} ${x + radius} ${y} Z`
  );
}

/** Moves the origin of `body` to (`x`, `y`) and scales it. */
export function translateShape(body: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${body}</g>`;
}

export function rotateShape(body: string, degrees: number, centerX = 0, centerY = 0): string {
  return `<g transform="rotate(${degrees} ${centerX} ${centerY})">${body}</g>`;
}

/** Scales `body` about the origin by a separate factor on each axis. */
export function scaleShape(body: string, scaleX: number, scaleY: number): string {
  return `<g transform="scale(${scaleX} ${scaleY})">${body}</g>`;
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
