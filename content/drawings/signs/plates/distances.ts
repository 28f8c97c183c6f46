import { drawPlate, PLATE_SIZES } from '../../frames/plate';
import { drawDistance, drawText } from '../../lettering';
import { type ArrowStyle, drawArrow, drawDoubleArrow } from '../../pictograms/arrows';
import { COLORS, type Drawing, mirrorShape } from '../../svg';

const { square, upright } = PLATE_SIZES;

const SMALL_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 14, headWidth: 39, headLength: 34 };
const MEDIUM_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 16, headWidth: 50, headLength: 44 };
const LARGE_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 25, headWidth: 75, headLength: 65 };

const SIDE_ARROW = drawArrow([39, 0], [116, 0], MEDIUM_ARROW);
const ZONE_ARROW = drawArrow([101, 34], [101, -34], SMALL_ARROW);
const DIRECTION_ARROW = drawArrow([-134, 0], [112, 0], LARGE_ARROW);

function drawMeters(meters: number, x: number, centerY: number, height: number): string {
  return drawDistance(meters, x, centerY, { color: COLORS.black, height });
}

/** Plates 8.1.1 to 8.3.3: distance, zone and direction of effect. */
export const DISTANCE_PLATES: Record<string, Drawing> = {
  'sign:8.1.1': drawPlate(drawMeters(300, 0, 0, 68)),
  'sign:8.1.2': drawPlate(
    drawText('STOP', 0, -15, 93, COLORS.black, 0.93) + drawMeters(250, 0, 50, 68),
    square,
  ),
  'sign:8.1.3': drawPlate(drawMeters(100, -44, 0, 45) + SIDE_ARROW),
  'sign:8.1.4': drawPlate(mirrorShape(SIDE_ARROW, -3) + drawMeters(300, 39, 0, 45)),
  'sign:8.2.1': drawPlate(mirrorShape(ZONE_ARROW) + drawMeters(100, 0, 0, 45) + ZONE_ARROW),
  'sign:8.2.2': drawPlate(
    drawArrow([0, -25], [0, -112], { ...SMALL_ARROW, shaftWidth: 16, headWidth: 43 }) +
      drawText('10', 0, 55, 66, COLORS.black, 0.92) +
      drawText('м', 0, 108, 58, COLORS.black, 0.92),
    upright,
  ),
  'sign:8.2.3': drawPlate(drawArrow([0, -134], [0, 112], LARGE_ARROW), upright),
  'sign:8.2.4': drawPlate(drawDoubleArrow([0, -112], [0, 112], LARGE_ARROW), upright),
  'sign:8.2.5': drawPlate(drawMeters(30, -57, 0, 45) + SIDE_ARROW),
  'sign:8.2.6': drawPlate(mirrorShape(SIDE_ARROW) + drawMeters(25, 59, 0, 45)),
  'sign:8.3.1': drawPlate(DIRECTION_ARROW),
  'sign:8.3.2': drawPlate(mirrorShape(DIRECTION_ARROW)),
  'sign:8.3.3': drawPlate(drawDoubleArrow([-112, 0], [112, 0], LARGE_ARROW)),
};
