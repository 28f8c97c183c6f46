import { drawPlate, PLATE_SIZES } from '../../frames/plate';
import { drawLabel } from '../../lettering';
import { drawBicycle, drawMotorcycle, drawScooter } from '../../pictograms/cycles';
import { drawDangerousGoodsTruck, drawElectricCar, drawTaxi } from '../../pictograms/frontVehicles';
import { drawPlateText } from '../../pictograms/plateSymbols';
import { drawCross } from '../../pictograms/serviceSymbols';
import {
  drawBusSide,
  drawCarSide,
  drawLowTruckSide,
  drawTractor,
  drawTrailer,
  drawTramSide,
} from '../../pictograms/sideVehicles';
import { COLORS, type Drawing, translateShape } from '../../svg';

const { black, white } = COLORS;

const BICYCLE = drawBicycle(black);
const BUS = drawBusSide(black, white);
const CAR = drawCarSide(black, white);
const ELECTRIC_CAR = drawElectricCar(black, white);
const MOTORCYCLE = drawMotorcycle(black, white);
const SCOOTER = drawScooter(black);
const TAXI = drawTaxi(black, white);
const TRUCK = drawLowTruckSide(black, white);

function drawVehiclePlate(vehicle: string, scale: number, offsetY = 0): Drawing {
  return drawPlate(translateShape(vehicle, 0, offsetY, scale));
}

function drawExceptionPlate(vehicle: string, scale: number): Drawing {
  const caption = drawLabel('кроме', 0, 43, {
    color: black,
    height: 44,
    scaleX: 0.97,
    letterSpacingEm: 0.11,
  });
  return drawPlate(translateShape(vehicle, 0, -30, scale) + caption, PLATE_SIZES.twoRow);
}

function drawTransferPlate(transport: string): Drawing {
  return drawPlate(translateShape(drawCross(50, 9, black), -79, 0) + transport);
}

/** Plates 8.4.1 to 8.4.16 and 8.21.1 to 8.21.3: kinds of vehicle. */
export const VEHICLE_PLATES: Record<string, Drawing> = {
  'sign:8.4.1': drawVehiclePlate(TRUCK, 1.84, 5),
  'sign:8.4.2': drawPlate(translateShape(drawTrailer(black, white), -4, 5, 1.76)),
  'sign:8.4.3.1': drawPlate(translateShape(ELECTRIC_CAR, -6, 0, 1.17)),
  'sign:8.4.3.2': drawVehiclePlate(CAR, 1.8, 4),
  'sign:8.4.4': drawVehiclePlate(BUS, 1.7),
  'sign:8.4.5': drawPlate(translateShape(drawTractor(black, white), -3, -1, 1.33)),
  'sign:8.4.6': drawVehiclePlate(MOTORCYCLE, 1.68, 1),
  'sign:8.4.7.1': drawVehiclePlate(BICYCLE, 1.68),
  'sign:8.4.7.2': drawVehiclePlate(SCOOTER, 0.94, -4),
  'sign:8.4.8': drawVehiclePlate(drawDangerousGoodsTruck(black), 1),
  'sign:8.4.9': drawExceptionPlate(TRUCK, 1.82),
  'sign:8.4.10': drawExceptionPlate(CAR, 1.78),
  'sign:8.4.11': drawExceptionPlate(BUS, 1.7),
  'sign:8.4.12': drawExceptionPlate(MOTORCYCLE, 1.68),
  'sign:8.4.13': drawExceptionPlate(BICYCLE, 1.64),
  'sign:8.4.14': drawExceptionPlate(TAXI, 0.95),
  'sign:8.4.15': drawExceptionPlate(ELECTRIC_CAR, 1.05),
  'sign:8.4.16': drawExceptionPlate(translateShape(SCOOTER, 2, 6), 0.89),
  'sign:8.21.1': drawTransferPlate(drawPlateText('МЕТРО', 37, 0, 33, 0.86)),
  'sign:8.21.2': drawTransferPlate(translateShape(BUS, 32, 0, 1.36)),
  'sign:8.21.3': drawTransferPlate(translateShape(drawTramSide(black, white), 33, -6, 1.39)),
};
