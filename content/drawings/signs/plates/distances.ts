import { drawPlate, PLATE_SIZES } from '../../frames/plate';
import { type ArrowStyle, drawArrow, drawDoubleArrow } from '../../pictograms/arrows';
import { drawPlateText } from '../../pictograms/plateSymbols';
import { COLORS, type Drawing, mirrorShape } from '../../svg';

const { square, upright } = PLATE_SIZES;

const SMALL_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 14, headWidth: 39, headLength: 34 };
const MEDIUM_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 16, headWidth: 50, headLength: 44 };
const LARGE_ARROW: ArrowStyle = { color: COLORS.black, shaftWidth: 25, headWidth: 75, headLength: 65 };

const SIDE_ARROW = drawArrow([39, 0], [116, 0], MEDIUM_ARROW);
const ZONE_ARROW = drawArrow([101, 34], [101, -34], SMALL_ARROW);
const DIRECTION_ARROW = drawArrow([-134, 0], [112, 0], LARGE_ARROW);

/** Plates 8.1.1 to 8.3.3: distance, zone and direction of effect. */
export const DISTANCE_PLATES: Record<string, Drawing> = {
  'sign:8.1.1': drawPlate(drawPlateText('300', -35, 0, 68, 0.76) + drawPlateText('м', 86, 2, 64, 0.8)),
  'sign:8.1.2': drawPlate(
    drawPlateText('STOP', 0, -50, 68, 0.88) +
      drawPlateText('250', -35, 52, 68, 0.76) +
      drawPlateText('м', 86, 52, 68),
    square,
  ),
  'sign:8.1.3': drawPlate(drawPlateText('100', -67, 0, 45) + drawPlateText('м', 9, 0, 45) + SIDE_ARROW),
  'sign:8.1.4': drawPlate(
    mirrorShape(SIDE_ARROW, -3) + drawPlateText('300', 19, 0, 45, 0.76) + drawPlateText('м', 97, 0, 45),
  ),
  'sign:8.2.1': drawPlate(
    mirrorShape(ZONE_ARROW) + drawPlateText('100', -24, 0, 45) + drawPlateText('м', 51, 0, 45) + ZONE_ARROW,
  ),
  'sign:8.2.2': drawPlate(
    drawArrow([0, -25], [0, -112], { ...SMALL_ARROW, shaftWidth: 16, headWidth: 43 }) +
      drawPlateText('10', 0, 31, 48) +
      drawPlateText('м', 0, 86, 48),
    upright,
  ),
  'sign:8.2.3': drawPlate(drawArrow([0, -134], [0, 112], LARGE_ARROW), upright),
  'sign:8.2.4': drawPlate(drawDoubleArrow([0, -112], [0, 112], LARGE_ARROW), upright),
  'sign:8.2.5': drawPlate(drawPlateText('30', -81, 0, 45) + drawPlateText('м', -21, 0, 45) + SIDE_ARROW),
  'sign:8.2.6': drawPlate(
    mirrorShape(SIDE_ARROW) + drawPlateText('25', 39, 0, 45) + drawPlateText('м', 97, 0, 45),
  ),
  'sign:8.3.1': drawPlate(DIRECTION_ARROW),
  'sign:8.3.2': drawPlate(mirrorShape(DIRECTION_ARROW)),
  'sign:8.3.3': drawPlate(drawDoubleArrow([-112, 0], [112, 0], LARGE_ARROW)),
};
