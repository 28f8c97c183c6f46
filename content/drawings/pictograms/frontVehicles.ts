// Vehicles seen from the front or the rear, centred on the origin.
import {
  COLORS,
  drawCircle,
  drawRectangle,
  fillPath,
  fillRoundedPath,
  mirrorShape,
  scaleShape,
  strokePath,
  translateShape,
} from '../svg';

function drawCarBody(color: string, background: string): string {
  const cabin = fillPath('M-44.5 -12L-34.5 -41.5Q-33 -46 -28.5 -46H28.5Q33 -46 34.5 -41.5L44.5 -12Z', color);
  const window = fillPath(
    'M-38.5 -13L-30 -38Q-29.3 -40 -27.5 -40H27.5Q29.3 -40 30 -38L38.5 -13Z',
    background,
  );
  const wheel = fillPath('M25 25H43V37A9 9 0 0 1 25 37Z', color);
  return cabin + window + drawRectangle(-50, -13, 100, 35, color, 5.5) + wheel + mirrorShape(wheel);
}

/** 100 wide and 88 high. */
export function drawCarRear(color: string, background: string): string {
  return scaleShape(drawCarBody(color, background), 1, 88 / 92);
}

/** 100 wide and 92 high. */
export function drawCarFront(color: string, background: string): string {
  const lamp = drawCircle(35, 1.5, 8.8, background);
  return drawCarBody(color, background) + lamp + mirrorShape(lamp);
}

/** 100 wide and 102 high. */
export function drawTaxi(color: string, background: string): string {
  const roofSign = fillRoundedPath('M-15 -46L-11 -54H11L15 -46Z', color, 2);
  return translateShape(drawCarFront(color, background) + roofSign, 0, 5);
}

/** A car inside a charging cable, as on plate 8.4.3.1; 100 wide and 92 high. */
export function drawElectricCar(color: string, background: string): string {
  const cable = strokePath('M5 -41A41 41 0 1 1 -36 0V-20', color, 8);
  const plug = drawRectangle(-50, -34, 28, 17, color, 3) + strokePath('M-44 -33V-46M-28 -33V-46', color, 3);
  return cable + plug + translateShape(drawCarRear(color, background), 5, 0, 0.52);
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

/** 80 wide and 100 high. */
export function drawBusRear(color: string, background: string): string {
  const body = fillPath('M-40 -36Q-40 -50 -26 -50H26Q40 -50 40 -36V27Q40 32 35 32H-35Q-40 32 -40 27Z', color);
  const window = fillPath(
    'M-34 -35Q-34 -44 -25 -44H25Q34 -44 34 -35V-18Q34 -14 30 -14H-30Q-34 -14 -34 -18Z',
    background,
  );
  const wheel = fillPath('M25 36H37V44A6 6 0 0 1 25 44Z', color);
  return body + window + wheel + mirrorShape(wheel);
}

/** 80 wide and 100 high. */
export function drawBusFront(color: string, background: string): string {
  const lamp = drawCircle(27, 13, 6, background);
  return drawBusRear(color, background) + lamp + mirrorShape(lamp);
}
