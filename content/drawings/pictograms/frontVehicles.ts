// Vehicles seen from the front or the rear, centred on the origin in a 100 by 100 box.
import { COLORS, drawCircle, drawRectangle, fillPath, mirrorShape } from '../svg';

/** The car without lamps; 100 wide and 88 high. */
export function drawCarRear(color: string, background: string): string {
  const cabin = fillPath('M-43 -11L-33.5 -40Q-32 -44 -28 -44H28Q32 -44 33.5 -40L43 -11Z', color);
  const window = fillPath(
    'M-37 -12L-29.5 -36.5Q-28.8 -38.5 -27 -38.5H27Q28.8 -38.5 29.5 -36.5L37 -12Z',
    background,
  );
  const body = drawRectangle(-50, -12, 100, 33, color, 5);
  const wheel = fillPath('M24 23.5H42V35A9 9 0 0 1 24 35Z', color);
  return cabin + window + body + wheel + mirrorShape(wheel);
}

/** 100 wide and 92 high. */
export function drawCarFront(color: string, background: string): string {
  const cabin = fillPath('M-44.5 -12L-34.5 -41.5Q-33 -46 -28.5 -46H28.5Q33 -46 34.5 -41.5L44.5 -12Z', color);
  const window = fillPath(
    'M-38.5 -13L-30 -38Q-29.3 -40 -27.5 -40H27.5Q29.3 -40 30 -38L38.5 -13Z',
    background,
  );
  const body = drawRectangle(-50, -13, 100, 35, color, 5.5);
  const lampAndWheel =
    drawCircle(35, 1.5, 8.8, background) + fillPath('M26 25H44V37A9 9 0 0 1 26 37Z', color);
  return cabin + window + body + lampAndWheel + mirrorShape(lampAndWheel);
}

/** 80 wide and 100 high. */
export function drawTruckRear(color: string): string {
  const wheel = drawRectangle(22, 20, 14, 30, color, 6);
  const differential = drawCircle(0, 23, 11, color);
  return drawRectangle(-40, -50, 80, 78, color, 5) + differential + wheel + mirrorShape(wheel);
}

/** An axle with two wheels; 100 wide and 40 high. */
export function drawAxle(color: string): string {
  const wheel = drawRectangle(38, -20, 12, 40, color, 5);
  return drawRectangle(-42, -4, 84, 8, color) + drawCircle(0, 0, 11.5, color) + wheel + mirrorShape(wheel);
}

/** The rear of a truck with an orange load; 64 wide and 100 high. */
export function drawDangerousGoodsTruck(color: string): string {
  const load = fillPath('M-32 24V-45Q-32 -50 -27 -50H27Q32 -50 32 -45V24Z', COLORS.orange);
  const platform = drawRectangle(-32, 26.5, 64, 3.5, color);
  const axle = drawRectangle(-26, 39.5, 52, 3.5, color) + drawCircle(0, 41.2, 5.5, color);
  const wheel = drawRectangle(23, 32.5, 8.5, 17.5, color, 1);
  return load + platform + axle + wheel + mirrorShape(wheel);
}
