import { fillPath, rotateShape, strokePath, translateShape } from '../svg';

export type Point = readonly [x: number, y: number];

export interface ArrowStyle {
  color: string;
  shaftWidth: number;
  /** Width of the head at its base. Defaults to 2.7 times `shaftWidth`. */
  headWidth?: number;
  /** Defaults to the height of an equilateral head. */
  headLength?: number;
}

/** Clockwise angles from the top of the drawing, in degrees. */
export const HEADINGS = { up: 0, upRight: 45, right: 90, down: 180, left: -90, upLeft: -45 } as const;

function getHeadSize(style: ArrowStyle): { width: number; length: number } {
  const width = style.headWidth ?? style.shaftWidth * 2.7;
  return { width, length: style.headLength ?? width * 0.87 };
}

/** A stroke along `shaftPath` with a head pointing at `heading`. `headBase` must be the last point of `shaftPath`. */
export function drawCurvedArrow(
  shaftPath: string,
  headBase: Point,
  heading: number,
  style: ArrowStyle,
): string {
  const { width, length } = getHeadSize(style);
  const halfShaft = style.shaftWidth / 2;
  // The head overlaps the shaft by one unit to hide the antialiasing seam.
  const head = fillPath(
    `M0 ${-length} L${width / 2} 0 H${halfShaft} V1 H${-halfShaft} V0 H${-width / 2} Z`,
    style.color,
  );
  return (
    strokePath(shaftPath, style.color, style.shaftWidth) +
    translateShape(rotateShape(head, heading), ...headBase)
  );
}

/** A straight arrow from `tail` to the point of its head at `tip`. */
export function drawArrow(tail: Point, tip: Point, style: ArrowStyle): string {
  const [deltaX, deltaY] = [tip[0] - tail[0], tip[1] - tail[1]];
  const shaftLength = Math.hypot(deltaX, deltaY) - getHeadSize(style).length;
  const upright = drawCurvedArrow(`M0 0 V${-shaftLength}`, [0, -shaftLength], HEADINGS.up, style);
  return translateShape(rotateShape(upright, (Math.atan2(deltaX, -deltaY) * 180) / Math.PI), ...tail);
}

/** A straight arrow with a head at each end. */
export function drawDoubleArrow(firstTip: Point, secondTip: Point, style: ArrowStyle): string {
  const interpolatePoint = (fraction: number): Point => [
    firstTip[0] + (secondTip[0] - firstTip[0]) * fraction,
    firstTip[1] + (secondTip[1] - firstTip[1]) * fraction,
  ];
  return (
    drawArrow(interpolatePoint(0.51), firstTip, style) + drawArrow(interpolatePoint(0.49), secondTip, style)
  );
}

/** Three arrows that run counterclockwise on a circle of `radius`. Each shaft spans `sweepDegrees`. */
export function drawRoundaboutArrows(radius: number, sweepDegrees: number, style: ArrowStyle): string {
  const sweep = (sweepDegrees * Math.PI) / 180;
  // The last segment continues the shaft under the head, which is turned inward to follow the circle.
  const shaft = `M${radius * Math.cos(sweep)} ${radius * Math.sin(sweep)}A${radius} ${radius} 0 0 0 ${radius} 0l-0.7 -2`;
  const arrow = drawCurvedArrow(shaft, [radius, 0], -17, style);
  return [0, 120, 240].map((degrees) => rotateShape(arrow, degrees)).join('');
}
