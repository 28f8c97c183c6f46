import { drawCircle, fillPath, strokePath } from '../svg';

const WHEEL_CLEARANCE = 2;
const WHEEL_HUB_RATIO = 0.54;

/** Fills `pathData` and rounds its convex corners, which grows the shape by `radius`. */
export function fillRoundedPath(pathData: string, color: string, radius: number): string {
  return fillPath(pathData, color) + strokePath(pathData, color, 2 * radius, 'round');
}

/** Draws a tyre and cuts its arch out of the body drawn before it. */
export function drawWheel(x: number, y: number, radius: number, color: string, background: string): string {
  const arch = drawCircle(x, y, radius + WHEEL_CLEARANCE, background);
  return arch + drawCircle(x, y, radius, color) + drawCircle(x, y, radius * WHEEL_HUB_RATIO, background);
}

/** Draws an unfilled circle whose stroke is centred on `radius`. */
export function drawRing(x: number, y: number, radius: number, color: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}
