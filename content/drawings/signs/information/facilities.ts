import { drawInsetSpeedLimit } from '../../frames/inset';
import { drawPlate } from '../../frames/plate';
import { drawBorderedSign, drawRectangleSign, drawSquareSign } from '../../frames/rectangle';
import { drawDistance, drawLabel } from '../../lettering';
import { type ArrowStyle, drawArrow, drawCurvedArrow, HEADINGS } from '../../pictograms/arrows';
import { drawCamera, drawParkingLetter } from '../../pictograms/informationSymbols';
import { drawClimbingPedestrian, drawDescendingPedestrian, drawRunner } from '../../pictograms/posedFigures';
import { drawCrossedSkyline, drawMotorway, drawSkyline } from '../../pictograms/scenery';
import {
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, blue, green, red, white } = COLORS;

const ROAD_WIDTH = 29;
const U_TURN_ARROW: ArrowStyle = { color: white, shaftWidth: ROAD_WIDTH };
const U_TURN_ZONE_ARROW: ArrowStyle = { color: white, shaftWidth: 25 };

function drawGeneralSpeedLimits(): Drawing {
  const skyline = translateShape(drawSkyline(black), 124, 31, 0.92);
  const motorway = drawRectangle(-4, -4, 208, 308, green, 15) + drawMotorway(white);
  const rows = [
    { speed: 60, symbol: skyline },
    { speed: 90, symbol: translateShape(drawCrossedSkyline('M-22 23L20 -19', 8), 124, 31, 0.92) },
    { speed: 110, symbol: translateShape(motorway, 103, 6, 0.19) },
  ].map(({ speed, symbol }, index) => {
    const row = drawRectangle(23, 0, 154, 68, white) + drawInsetSpeedLimit(speed, 51, 34, 22) + symbol;
    return translateShape(row, 0, 69 + 71 * index);
  });
  const title =
    drawLabel('РОССИЯ', 100, 28, { color: white, height: 18 }) +
    drawLabel('RUSSIA', 100, 53, { color: white, height: 18 });
  return drawRectangleSign(200, 300, blue, title + rows.join(''));
}

function drawUTurnZone(): string {
  return (
    drawCurvedArrow('M204 291V99A54 54 0 0 0 117 56', [117, 56], -130, U_TURN_ZONE_ARROW) +
    drawCurvedArrow('M204 208A54 54 0 0 0 96 208', [96, 208], HEADINGS.down, U_TURN_ZONE_ARROW) +
    drawDistance(15, 84, 121, { color: white, height: 33 })
  );
}

function drawEscapeLane(): string {
  const roads = strokePath('M198 291V130M198 280C198 214 174 168 128 133L49 76', white, ROAD_WIDTH);
  const checkers = repeatShape(7, (row) => {
    const columns = row % 2 === 0 ? [0, 2] : [1];
    return columns.map((column) => drawRectangle(178.5 + 13 * column, 29 + 13 * row, 13, 13, red)).join('');
  });
  return roads + drawRectangle(164.5, 20, 67, 115, white) + checkers;
}

/** Five steps that rise to the right. */
function drawStairs(): string {
  const upperSteps = repeatShape(4, (index) =>
    drawRectangle(70 + 54.5 * index, 249 - 19.7 * index, 64, 20.2, white),
  );
  return drawRectangle(0, 268.7, 80, 24, white) + upperSteps;
}

function drawDeadEndBar(x: number, y: number, width: number, height: number): string {
  return (
    drawRectangle(x, y, width, height, white) + drawRectangle(x + 9, y + 9, width - 18, height - 18, red)
  );
}

const RIGHT_DEAD_END =
  strokePath('M92 0V300M92 150H170', white, ROAD_WIDTH) + drawDeadEndBar(164, 88, 67, 124);
const LEFT_EMERGENCY_EXIT =
  drawRectangle(24, 33, 81, 234, white) + translateShape(drawRunner(white, green), 192, 167, 2);

function drawExitDirection(side: 'left' | 'right', meters: number): Drawing {
  const pointingLeft =
    fillPath('M0 0H88L6 50L88 100H0Z', white) +
    drawRectangle(80, 15, 35, 70, white) +
    drawArrow([200, 48], [135, 48], { color: white, shaftWidth: 6, headWidth: 19, headLength: 14 }) +
    translateShape(drawRunner(white, green), 247, 51, 0.7);
  const caption = drawDistance(meters, side === 'left' ? 167 : 133, 73, { color: white, height: 20 });
  return drawRectangleSign(
    300,
    100,
    green,
    (side === 'left' ? pointingLeft : mirrorShape(pointingLeft, 150)) + caption,
  );
}

/** Information signs about speeds, road layout and facilities. */
export const FACILITY_SIGNS: Record<string, Drawing> = {
  'sign:6.1': drawGeneralSpeedLimits(),
  'sign:6.2': drawSquareSign(drawLabel('50', 151, 146, { color: white, height: 106, scaleX: 0.84 })),
  'sign:6.3.1': drawSquareSign(
    drawCurvedArrow('M204 291V100A54 54 0 0 0 96 100V199', [96, 199], HEADINGS.down, U_TURN_ARROW),
  ),
  'sign:6.3.2': drawSquareSign(drawUTurnZone()),
  'sign:6.4': drawSquareSign(translateShape(drawParkingLetter(white), 164, 150, 2.18)),
  'sign:6.5': drawSquareSign(drawEscapeLane()),
  'sign:6.6': drawSquareSign(
    translateShape(drawDescendingPedestrian(white, blue), 131, 135, 2.2) + drawStairs(),
  ),
  'sign:6.7': drawSquareSign(
    translateShape(drawClimbingPedestrian(white, blue), 143, 135, 2.2) + mirrorShape(drawStairs(), 150),
  ),
  'sign:6.8.1': drawSquareSign(
    strokePath('M150 300V110', white, ROAD_WIDTH) + drawDeadEndBar(88, 49, 124, 67),
  ),
  'sign:6.8.2': drawSquareSign(RIGHT_DEAD_END),
  'sign:6.8.3': drawSquareSign(mirrorShape(RIGHT_DEAD_END, 150)),
  'sign:6.16': drawBorderedSign(
    300,
    102,
    white,
    drawLabel('СТОП', 150, 51, { color: black, height: 60, scaleX: 0.76, letterSpacingEm: 0.14 }),
  ),
  'sign:6.20.1': drawSquareSign(LEFT_EMERGENCY_EXIT, green),
  'sign:6.20.2': drawSquareSign(mirrorShape(LEFT_EMERGENCY_EXIT, 150), green),
  'sign:6.21.1': drawExitDirection('left', 100),
  'sign:6.21.2': drawExitDirection('right', 150),
  'sign:6.22': drawPlate(translateShape(drawCamera(black, white), 2, -1, 1.54)),
};
