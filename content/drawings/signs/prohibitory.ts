import {
  drawCrossedCircle,
  drawProhibitoryCircle,
  drawRestrictionEndCircle,
  drawSlashedCircle,
  drawSolidCircle,
  drawSpeedDigits,
} from '../frames/circle';
import { drawText } from '../lettering';
import { drawHorseCart } from '../pictograms/animals';
import { drawCurvedArrow, HEADINGS } from '../pictograms/arrows';
import { drawBicycle, drawMotorcycle, drawScooter } from '../pictograms/cycles';
import {
  drawAxle,
  drawCarFront,
  drawCarRear,
  drawDangerousGoodsTruck,
  drawTruckRear,
} from '../pictograms/frontVehicles';
import { drawPedestrian } from '../pictograms/people';
import { drawExplosion, drawHorn } from '../pictograms/prohibitorySymbols';
import {
  drawBusSide,
  drawCarSide,
  drawTractor,
  drawTrailer,
  drawTruckSide,
} from '../pictograms/sideVehicles';
import {
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  rotateShape,
  translateShape,
} from '../svg';

const { black, blue, gray, red, white } = COLORS;
const CENTER = 100;

/** A triangle whose tip is at (`x`, `y`) and points at `heading`. */
function drawPointer(x: number, y: number, heading: number): string {
  return translateShape(rotateShape(fillPath('M0 0L18 19H-18Z', black), heading), x, y);
}

function drawCheckpointSign(upperText: string, lowerText: string, upperSize = 22): Drawing {
  const bar = drawRectangle(33, 95, 134, 15, black, 7.5);
  const captions =
    drawText(upperText, CENTER, 83, upperSize, black, 0.88) +
    drawText(lowerText, CENTER, 139, 22, black, 0.88);
  return drawProhibitoryCircle(bar + captions);
}

function drawOvertakingCars(overtakingColor: string, overtakenColor: string): string {
  return (
    translateShape(drawCarRear(overtakingColor, white), 62, 104, 0.61) +
    translateShape(drawCarRear(overtakenColor, white), 138, 104, 0.61)
  );
}

function drawOvertakingTruck(truckColor: string, carColor: string): string {
  return (
    translateShape(drawTruckRear(truckColor), 70, 99, 0.76) +
    translateShape(drawCarRear(carColor, white), 137, 110.5, 0.6)
  );
}

function drawParkingField(barPositions: number[] = []): string {
  const bars = barPositions.map((x) => drawRectangle(x - 9, 42, 18, 116, white));
  return drawCircle(CENTER, CENTER, 74, blue) + bars.join('');
}

const TRUCK_WITH_MASS =
  translateShape(drawTruckSide(black, white), 97, 97.5, 1.26) +
  drawText('8', 109, 98, 38, white, 0.88) +
  drawText('т', 133, 98, 37, white, 0.88);
const HORSE_CART = translateShape(drawHorseCart(black, white), 111, 95, 1.34);
const MASS_LIMIT = drawText('7', 87, 138, 98, black, 0.88) + drawText('т', 130, 138, 72, black, 0.75);
const AXLE_LOAD_LIMIT =
  drawText('6', 85, 90, 66, black, 0.88) +
  drawText('т', 122, 90, 50, black, 0.8) +
  translateShape(drawAxle(black), CENTER, 122, 1.07);
const HEIGHT_LIMIT =
  drawText('4,5', CENTER, 101, 66, black, 0.88) +
  drawText('м', CENTER, 146, 48, black, 0.9) +
  drawPointer(CENTER, 49, HEADINGS.down) +
  drawPointer(CENTER, 151, HEADINGS.up);
const WIDTH_LIMIT =
  drawText('2,7', CENTER, 115, 70, black, 0.86) +
  drawText('м', CENTER, 161, 50, black, 0.9) +
  drawPointer(50, CENTER, HEADINGS.right) +
  drawPointer(150, CENTER, HEADINGS.left);
const LENGTH_LIMIT =
  translateShape(drawTruckSide(black, white), 98, 78, 1.04) +
  drawText('10', 99, 147, 43, black, 0.88) +
  drawText('м', CENTER, 167, 28, black) +
  drawPointer(47, 136, HEADINGS.left) +
  drawPointer(153, 136, HEADINGS.right);
const FOLLOWING_CARS =
  translateShape(drawCarSide(black, white), 16, 112, 1.34) +
  translateShape(drawCarSide(black, white), 177, 112, 1.34);
const DISTANCE_LIMIT =
  FOLLOWING_CARS + drawText('70', 89, 72, 43, black, 0.88) + drawText('м', 129, 72, 33, black, 0.9);
const TURN_STYLE = { color: black, shaftWidth: 19, headWidth: 51, headLength: 44 };
const RIGHT_TURN = drawCurvedArrow('M62 158V88Q62 62 88 62H114', [114, 62], HEADINGS.right, TURN_STYLE);
const U_TURN = drawCurvedArrow('M132 160V72A31.5 31.5 0 0 0 69 72V110', [69, 110], HEADINGS.down, TURN_STYLE);
const EXPLOSIVE_LOAD =
  translateShape(drawExplosion(), 104, 59, 0.85) +
  translateShape(drawCarFront(black, white), CENTER, 121, 0.75);

export const PROHIBITORY_SIGNS: Record<string, Drawing> = {
  'sign:3.1': drawSolidCircle(drawRectangle(32, 81, 136, 38, white, 2), red),
  'sign:3.2': drawProhibitoryCircle(''),
  'sign:3.3': drawProhibitoryCircle(translateShape(drawCarFront(black, white), CENTER, 98.5, 1.06)),
  'sign:3.4': drawProhibitoryCircle(TRUCK_WITH_MASS),
  'sign:3.5': drawProhibitoryCircle(translateShape(drawMotorcycle(black, white), CENTER, 95, 1.3)),
  'sign:3.6': drawProhibitoryCircle(translateShape(drawTractor(black, white), 101, 98.5, 1.23)),
  'sign:3.7': drawProhibitoryCircle(translateShape(drawTrailer(black, white), 91, 103, 1.13)),
  'sign:3.8': drawProhibitoryCircle(HORSE_CART),
  'sign:3.9': drawProhibitoryCircle(translateShape(drawBicycle(black), CENTER, 97, 1.25)),
  'sign:3.10': drawSlashedCircle(translateShape(mirrorShape(drawPedestrian(black)), 99, 98, 1.25)),
  'sign:3.11': drawProhibitoryCircle(MASS_LIMIT),
  'sign:3.12': drawProhibitoryCircle(AXLE_LOAD_LIMIT),
  'sign:3.13': drawProhibitoryCircle(HEIGHT_LIMIT),
  'sign:3.14': drawProhibitoryCircle(WIDTH_LIMIT),
  'sign:3.15': drawProhibitoryCircle(LENGTH_LIMIT),
  'sign:3.16': drawProhibitoryCircle(DISTANCE_LIMIT),
  'sign:3.17.1': drawCheckpointSign('ТАМОЖНЯ', 'CUSTOM'),
  'sign:3.17.2': drawCheckpointSign('ОПАСНОСТЬ', 'DANGER'),
  'sign:3.17.3': drawCheckpointSign('STOP', 'КОНТРОЛЬ', 40),
  'sign:3.18.1': drawSlashedCircle(RIGHT_TURN),
  'sign:3.18.2': drawSlashedCircle(mirrorShape(RIGHT_TURN, CENTER)),
  'sign:3.19': drawSlashedCircle(U_TURN),
  'sign:3.20': drawProhibitoryCircle(drawOvertakingCars(red, black)),
  'sign:3.21': drawRestrictionEndCircle(drawOvertakingCars(gray, gray)),
  'sign:3.22': drawProhibitoryCircle(drawOvertakingTruck(red, black)),
  'sign:3.23': drawRestrictionEndCircle(drawOvertakingTruck(gray, gray)),
  'sign:3.24': drawProhibitoryCircle(drawSpeedDigits(50, black)),
  'sign:3.25': drawRestrictionEndCircle(drawSpeedDigits(50, gray)),
  'sign:3.26': drawSlashedCircle(translateShape(drawHorn(black), 101.5, 93, 1.32)),
  'sign:3.27': drawCrossedCircle(drawParkingField()),
  'sign:3.28': drawSlashedCircle(drawParkingField()),
  'sign:3.29': drawSlashedCircle(drawParkingField([CENTER])),
  'sign:3.30': drawSlashedCircle(drawParkingField([85, 115])),
  'sign:3.31': drawRestrictionEndCircle(''),
  'sign:3.32': drawProhibitoryCircle(translateShape(drawDangerousGoodsTruck(black), CENTER, 99.5, 1.09)),
  'sign:3.33': drawProhibitoryCircle(EXPLOSIVE_LOAD),
  'sign:3.34': drawProhibitoryCircle(translateShape(drawBusSide(black, white), CENTER, 100.5, 1.27)),
  'sign:3.35': drawProhibitoryCircle(translateShape(drawScooter(black), 102, 96.5, 0.82)),
};
