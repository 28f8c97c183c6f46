import { addEndStripe, drawRectangleSign, drawSquareSign } from '../../frames/rectangle';
import { type ArrowStyle, drawArrow, drawDoubleArrow } from '../../pictograms/arrows';
import { drawBicycle } from '../../pictograms/cycles';
import { drawBusFront, drawBusRear, drawCarFront } from '../../pictograms/frontVehicles';
import { drawMotorway } from '../../pictograms/scenery';
import { drawBusSide } from '../../pictograms/sideVehicles';
import { COLORS, type Drawing, mirrorShape, strokePath, translateShape } from '../../svg';

const { blue, green, white } = COLORS;

const ARROW: ArrowStyle = { color: white, shaftWidth: 29 };
const BICYCLE = drawBicycle(white);

/** A road whose opposite lane, on the left, is reserved for `vehicle`. */
function drawContraflowRoad(vehicle: string): Drawing {
  const arrows = drawArrow([77, 150], [77, 268], ARROW) + drawArrow([223, 291], [223, 32], ARROW);
  return drawSquareSign(strokePath('M150 0V300', white, 9) + vehicle + arrows);
}

/** A crossing road. `reservedLane` is drawn in the far half, with its traffic going left. */
function drawFarContraflowLane(reservedLane: string): Drawing {
  return drawSquareSign(
    strokePath('M0 150H300', white, 9) + reservedLane + drawArrow([9, 223], [267, 223], ARROW),
  );
}

/** A crossing road. `reservedLane` is moved from the far half to the near half, with its traffic going right. */
function drawNearContraflowLane(reservedLane: string): Drawing {
  const nearLane = translateShape(mirrorShape(reservedLane, 150), 0, 141);
  return drawSquareSign(
    strokePath('M0 150H300', white, 9) + nearLane + drawArrow([291, 81], [33, 81], ARROW),
  );
}

function drawOneWayRoadEntry(tailX: number, tipX: number): Drawing {
  return drawRectangleSign(
    300,
    100,
    blue,
    drawArrow([tailX, 50], [tipX, 50], { color: white, shaftWidth: 20, headWidth: 49 }),
  );
}

const MOTORWAY = drawRectangleSign(200, 300, green, drawMotorway(white));
const MOTOR_ROAD = drawRectangleSign(
  200,
  300,
  blue,
  translateShape(drawCarFront(white, blue), 100, 154, 1.1),
);
const ONE_WAY_ROAD = drawSquareSign(drawArrow([150, 291], [150, 33], { color: white, shaftWidth: 58 }));
const REVERSIBLE_ROAD = drawSquareSign(drawDoubleArrow([150, 32], [150, 268], ARROW));
const CONTRAFLOW_BUS_ROAD = drawContraflowRoad(translateShape(drawBusFront(white, blue), 76, 86, 1.12));
const CONTRAFLOW_BICYCLE_ROAD = drawContraflowRoad(translateShape(BICYCLE, 78, 87, 1.1));
const CROSSING_BUS_LANE =
  drawArrow([150, 82], [35, 82], ARROW) + translateShape(drawBusSide(white, blue), 272, 84, 2.18);
const CROSSING_BICYCLE_LANE = drawArrow([140, 81], [24, 81], ARROW) + translateShape(BICYCLE, 215, 80, 1.24);
const BUS_LANE = drawSquareSign(
  drawArrow([150, 149], [150, 30], ARROW) + translateShape(drawBusRear(white, blue), 150, 215, 1.11),
);
const BICYCLE_LANE = drawSquareSign(
  drawArrow([150, 132], [150, 30], ARROW) + translateShape(BICYCLE, 150, 212, 2.2),
);

/** Signs 5.1 to 5.14.4: kinds of road and reserved lanes. */
export const ROAD_SIGNS: Record<string, Drawing> = {
  'sign:5.1': MOTORWAY,
  'sign:5.2': addEndStripe(MOTORWAY),
  'sign:5.3': MOTOR_ROAD,
  'sign:5.4': addEndStripe(MOTOR_ROAD),
  'sign:5.5': ONE_WAY_ROAD,
  'sign:5.6': addEndStripe(ONE_WAY_ROAD),
  'sign:5.7.1': drawOneWayRoadEntry(0, 277),
  'sign:5.7.2': drawOneWayRoadEntry(300, 23),
  'sign:5.8': REVERSIBLE_ROAD,
  'sign:5.9': addEndStripe(REVERSIBLE_ROAD),
  'sign:5.10': drawSquareSign(drawDoubleArrow([32, 150], [268, 150], ARROW)),
  'sign:5.11.1': CONTRAFLOW_BUS_ROAD,
  'sign:5.11.2': CONTRAFLOW_BICYCLE_ROAD,
  'sign:5.12.1': addEndStripe(CONTRAFLOW_BUS_ROAD),
  'sign:5.12.2': addEndStripe(CONTRAFLOW_BICYCLE_ROAD),
  'sign:5.13.1': drawFarContraflowLane(CROSSING_BUS_LANE),
  'sign:5.13.2': drawNearContraflowLane(CROSSING_BUS_LANE),
  'sign:5.13.3': drawFarContraflowLane(CROSSING_BICYCLE_LANE),
  'sign:5.13.4': drawNearContraflowLane(CROSSING_BICYCLE_LANE),
  'sign:5.14.1': BUS_LANE,
  'sign:5.14.2': BICYCLE_LANE,
  'sign:5.14.3': addEndStripe(BUS_LANE),
  'sign:5.14.4': addEndStripe(BICYCLE_LANE),
};
