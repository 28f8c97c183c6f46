import { drawPlate, PLATE_SIZES } from '../../frames/plate';
import { drawText } from '../../lettering';
import { drawCarRear } from '../../pictograms/frontVehicles';
import {
  drawDarkGlasses,
  drawEmissionClass,
  drawPlateText,
  drawRainCloud,
} from '../../pictograms/plateSymbols';
import {
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, orange, red, white } = COLORS;

const DANGEROUS_SHOULDER =
  translateShape(drawCarRear(black, white), -50, -8, 0.87) +
  fillPath('M-134 33H0L25 50L39 45Q58 54 77 47Q102 60 134 50V67H-134Z', black);
const MAIN_ROAD_TURN =
  strokePath('M-134 0H-34A34 34 0 0 1 0 34V134', black, 26) + strokePath('M0 -134V-14M14 0H134', black, 7);
const LANE_ARROW = fillPath('M-25 -67H25V-13L127 -36L0 62L-127 -36L-25 -13Z', black);

function drawBogiePlate(axleCount: number): Drawing {
  return drawPlate(
    drawPlateText(`для ${axleCount}-осной`, 0, -19, 25, 0.83) + drawPlateText('тележки', 0, 14, 25, 0.83),
  );
}

/** A red board of 84 by 300 crossed by `stripes`. */
function drawObstacleBoard(stripes: string): Drawing {
  const board =
    drawRectangle(0, 0, 84, 300, black) +
    drawRectangle(2, 2, 80, 296, white) +
    drawRectangle(6, 6, 72, 288, red);
  return { width: 84, height: 300, body: board + clipShape(stripes, 'M5 5H79V295H5Z') };
}

const STRIPES_DOWN_TO_THE_RIGHT = repeatShape(3, (index) =>
  fillPath(`M5 ${5 + 98 * index}l74 62v33l-74 -62Z`, white),
);
const CHEVRONS = repeatShape(3, (index) =>
  fillPath(`M5 ${37 + 98 * index}l37 -32l37 32v33l-37 -32l-37 32Z`, white),
);

/** Plates on the road, the load and the vehicle class to which a sign applies. */
export const CONDITION_PLATES: Record<string, Drawing> = {
  'sign:8.11': drawPlate(drawPlateText('15', -19, 0, 68, 0.78) + drawPlateText('т', 54, 3, 62, 0.8)),
  'sign:8.12': drawPlate(DANGEROUS_SHOULDER),
  'sign:8.13': drawPlate(MAIN_ROAD_TURN, PLATE_SIZES.square),
  'sign:8.14': drawPlate(LANE_ARROW),
  'sign:8.15': drawPlate(drawDarkGlasses()),
  'sign:8.16': drawPlate(drawRainCloud()),
  'sign:8.19': drawPlate(
    drawPlateText('опасный груз', 0, -28, 25, 0.86) + drawText('кл. 4.3, 6, 7', 0, 34, 46, black, 0.88),
    PLATE_SIZES.wide,
    orange,
  ),
  'sign:8.20.1': drawBogiePlate(2),
  'sign:8.20.2': drawBogiePlate(3),
  'sign:8.22.1': drawObstacleBoard(STRIPES_DOWN_TO_THE_RIGHT),
  'sign:8.22.2': drawObstacleBoard(mirrorShape(STRIPES_DOWN_TO_THE_RIGHT, 42)),
  'sign:8.22.3': drawObstacleBoard(CHEVRONS),
  'sign:8.25': drawPlate(drawEmissionClass(4)),
};
