import { drawCircle } from '../svg';

const WHEEL_CLEARANCE = 2;
const WHEEL_HUB_RATIO = 0.54;

/** Draws a tyre and cuts its arch out of the body drawn before it. */
export function drawWheel(x: number, y: number, radius: number, color: string, background: string): string {
  const arch = drawCircle(x, y, radius + WHEEL_CLEARANCE, background);
  return arch + drawCircle(x, y, radius, color) + drawCircle(x, y, radius * WHEEL_HUB_RATIO, background);
}
