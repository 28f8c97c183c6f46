// Two-wheeled vehicles facing left, centred on the origin and 100 wide.
import { drawCircle, drawRing, fillPath, fillRoundedPath, strokePath } from '../svg';

/** 60 high. */
export function drawBicycle(color: string): string {
  const wheels = drawRing(-32.5, 12.5, 15.9, color, 3.2) + drawRing(32.5, 12.5, 15.9, color, 3.2);
  const frame = strokePath('M-16.5 -12H17L33.5 12.5H5.5L-19 -6M5.5 12.5L19.5 -18', color, 3.7, 'round');
  const fork = strokePath(
    'M-32.5 12.5L-28 9.5L-17 -12.5Q-15.5 -17 -19 -19C-24 -22 -22.5 -28 -17.5 -28H-8.5',
    color,
    3.6,
    'round',
  );
  const saddle = strokePath('M9 -19H21', color, 5, 'round');
  return wheels + frame + fork + saddle;
}

/** 54 high. */
export function drawMotorcycle(color: string, background: string): string {
  const engine = fillPath(
    'M-21 -18H-16.5L-11 2Q-10.5 3.5 -9 3.5H-4Q-2.5 3.5 -2 2L2.5 -6.5H22L16 17H-8Q-12 17 -13 13Z',
    color,
  );
  const rearArch = drawCircle(33.5, 10.5, 20, background);
  const wheels = [-33.5, 33.5].map(
    (x) => drawRing(x, 10.5, 13.7, color, 5.6) + drawCircle(x, 10.5, 5, color),
  );
  const forks = strokePath('M-33.5 10.5L-19.5 -23M33.5 10.5L25.5 -11', color, 4);
  const tank = fillPath('M-21 -18.5H-2A3.7 3.7 0 0 1 -2 -11H-12Q-15.5 -11 -15 -8L-19 -10Z', color);
  const seat = fillPath('M5 -9.5L8 -16H31Q35.5 -16 35.5 -11.5V-9.5Z', color);
  const lampAndHandlebar = fillRoundedPath('M-26 -26H-13V-24.5H-18L-21 -19.5H-26Z', color, 1);
  return engine + rearArch + wheels.join('') + forks + tank + seat + lampAndHandlebar;
}

/** 62 high. */
export function drawMoped(color: string, background: string): string {
  const engine = fillRoundedPath('M-5 8H12L11 18H-2Z', color, 2.5);
  const wheels = [-34, 34].map((x) => drawRing(x, 15, 14, color, 4) + drawCircle(x, 15, 3.5, color));
  const fork = strokePath('M-34 15L-19 -24Q-17.5 -29 -12 -29H-8', color, 4, 'round');
  const frame = strokePath('M-22 -14L-2 14H34L18 -6M8 12L16 -14M16 -6H42', color, 4, 'round');
  const tank = strokePath('M-16 -10L-6 3', color, 9, 'round');
  const saddle = strokePath('M9 -15.5H24', color, 6, 'round');
  const lamp = fillPath('M-30 -24Q-22 -24 -21 -19.5Q-22 -15 -30 -15Z', color);
  return (
    engine + wheels.join('') + fork + frame + tank + saddle + lamp + drawCircle(4, 13.5, 2.2, background)
  );
}

/** A kick scooter; 78 high. */
export function drawScooter(color: string): string {
  const wheels = drawCircle(-37.3, 26.3, 12.7, color) + drawCircle(37.3, 26.3, 12.7, color);
  const stem = strokePath('M-37 26L-26 -34.5', color, 6, 'round');
  const grip = strokePath('M-24 -34.3H-18', color, 9.4, 'round');
  const deck = strokePath('M-31 1L-15 26.5H36', color, 6, 'round');
  const mudguard = strokePath('M18.5 26A18.5 18.5 0 0 1 38 7.5', color, 5.4, 'round');
  return wheels + stem + grip + deck + mudguard;
}
