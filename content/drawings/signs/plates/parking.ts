import { drawPlate, PLATE_SIZES } from '../../frames/plate';
import { drawRectangleSign } from '../../frames/rectangle';
import { drawText } from '../../lettering';
import { drawCarFront, drawCarRear } from '../../pictograms/frontVehicles';
import { drawWheelchair } from '../../pictograms/people';
import {
  drawChargingCable,
  drawCoins,
  drawExhaustingCar,
  drawInspectionRamp,
  drawTowTruck,
} from '../../pictograms/plateSymbols';
import { drawCarSide } from '../../pictograms/sideVehicles';
import {
  COLORS,
  type Drawing,
  fillPath,
  mirrorShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, red, white } = COLORS;
const { wide } = PLATE_SIZES;

const CAR_FROM_BEHIND = translateShape(drawCarRear(black, white), 0, 0, 0.87);
const CAR_FACING_ROAD = translateShape(drawCarSide(black, white), 0, 0, 1.36);
const CAR_FACING_SIDEWALK = mirrorShape(CAR_FACING_ROAD);
const WHEELCHAIR = translateShape(drawWheelchair(black), 0, 0, 1.16);

/** Draws `car` centred on (`x`, `y`) over a roadway whose sidewalk rises to the right of `curbX`. */
function drawParkingMethodPlate(car: string, x: number, y: number, curbX: number, tiltDegrees = 0): Drawing {
  const ground = fillPath(`M-134 46H${curbX}V33H134V67H-134Z`, black);
  return drawPlate(translateShape(rotateShape(car, tiltDegrees), x, y) + ground);
}

function drawRedSlash(centerX: number): string {
  return strokePath(`M${centerX - 75} 75L${centerX + 75} -75`, red, 13);
}

/** Plates on how, when and who may park. */
export const PARKING_PLATES: Record<string, Drawing> = {
  'sign:8.6.1': drawParkingMethodPlate(CAR_FROM_BEHIND, 0, 5, 50),
  'sign:8.6.2': drawParkingMethodPlate(CAR_FROM_BEHIND, -8, -1, 0, -12),
  'sign:8.6.3': drawParkingMethodPlate(CAR_FROM_BEHIND, 51, -7, 0),
  'sign:8.6.4': drawParkingMethodPlate(CAR_FACING_ROAD, -26, 9, 34),
  'sign:8.6.5': drawParkingMethodPlate(CAR_FACING_SIDEWALK, -31, 9, 34),
  'sign:8.6.6': drawParkingMethodPlate(CAR_FACING_ROAD, -2, 3, 0, -8.5),
  'sign:8.6.7': drawParkingMethodPlate(CAR_FACING_SIDEWALK, -7, 3, 0, -8.5),
  'sign:8.6.8': drawParkingMethodPlate(CAR_FACING_ROAD, 39, -4, -34),
  'sign:8.6.9': drawParkingMethodPlate(CAR_FACING_SIDEWALK, 35, -4, -34),
  'sign:8.7': drawPlate(drawExhaustingCar() + drawRedSlash(12)),
  'sign:8.8': drawPlate(drawCoins()),
  'sign:8.9.1': drawPlate(
    drawText('30', -54, 24, 78, black, 0.88) + drawText('мин', 54, 24, 51, black, 0.95),
  ),
  'sign:8.9.2': drawPlate(
    drawText('по парковочным', 0, -7, 26, black) + drawText('разрешениям', 0, 21, 26, black),
  ),
  'sign:8.9.3': drawRectangleSign(
    wide.width,
    wide.height,
    red,
    translateShape(drawCarFront(white, red), wide.width / 2, 69, 0.98),
  ),
  'sign:8.10': drawPlate(drawInspectionRamp()),
  'sign:8.17': drawPlate(WHEELCHAIR),
  'sign:8.18': drawPlate(WHEELCHAIR + drawRedSlash(12)),
  'sign:8.24': drawPlate(drawTowTruck()),
  'sign:8.26': drawPlate(drawChargingCable()),
};
