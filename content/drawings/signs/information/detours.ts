import { drawInsetSign } from '../../frames/inset';
import { drawBorderedSign } from '../../frames/rectangle';
import { drawLabel, type LabelStyle } from '../../lettering';
import { type ArrowStyle, drawArrow, drawCurvedArrow, HEADINGS, type Point } from '../../pictograms/arrows';
import { COLORS, drawCircle, type Drawing, drawRectangle, mirrorShape, strokePath } from '../../svg';
import { PROHIBITORY_SIGNS } from '../prohibitory';

const { black, yellow } = COLORS;

const NO_ENTRY = PROHIBITORY_SIGNS['sign:3.1']!;
const NO_TRAFFIC = PROHIBITORY_SIGNS['sign:3.2']!;
const ARROW: ArrowStyle = { color: black, shaftWidth: 20, headWidth: 50 };

const CROSSOVER_TO_LEFT = drawCurvedArrow(
  'M167 300V206Q167 199 162 194L112 144',
  [112, 144],
  HEADINGS.upLeft,
  ARROW,
);

function drawDetourDiagram(): Drawing {
  const name: LabelStyle = { color: black, height: 19, anchor: 'start', scaleX: 0.94, letterSpacingEm: 0.04 };
  const villages = [133, 239].map((y) => drawCircle(200, y, 13, black) + drawCircle(200, y, 9.5, yellow));
  const parts = [
    drawArrow([59, 300], [59, 61], { color: black, shaftWidth: 12 }),
    strokePath('M59 133H200V239H59', black, 11),
    ...villages,
    drawInsetSign(NO_TRAFFIC, 59, 186, 37),
    drawLabel('КУБИНКА', 91, 36, name),
    drawLabel('ЧАСЦЫ', 91, 105, name),
    drawLabel('БАБИНО', 91, 268, name),
  ];
  return drawBorderedSign(242, 300, yellow, parts.join(''));
}

function drawDetourDirection(arrowTail: Point, arrowTip: Point, labelX: number): Drawing {
  const label = drawLabel('объезд', labelX, 48, {
    color: black,
    height: 34,
    scaleX: 0.92,
    letterSpacingEm: 0.04,
  });
  return drawBorderedSign(300, 104, yellow, drawArrow(arrowTail, arrowTip, ARROW) + label);
}

/** `parts` drawn beside a median strip at `medianX` that has a gap in the middle. */
function drawCarriagewayChange(medianX: number, ...parts: string[]): Drawing {
  const median = [-10, 205].map((y) => drawRectangle(medianX - 15, y, 30, 105, black, 7));
  return drawBorderedSign(226, 300, yellow, [...median, ...parts].join(''));
}

/** Signs 6.17 to 6.19.2: yellow detour signs. */
export const DETOUR_SIGNS: Record<string, Drawing> = {
  'sign:6.17': drawDetourDiagram(),
  'sign:6.18.1': drawDetourDirection([53, 87], [53, 16], 181),
  'sign:6.18.2': drawDetourDirection([205, 52], [277, 52], 108),
  'sign:6.18.3': drawDetourDirection([95, 52], [23, 52], 191),
  'sign:6.19.1': drawCarriagewayChange(
    113,
    drawArrow([49, 0], [49, 201], ARROW),
    CROSSOVER_TO_LEFT,
    drawInsetSign(NO_TRAFFIC, 173, 76, 36),
  ),
  'sign:6.19.2': drawCarriagewayChange(
    135,
    mirrorShape(CROSSOVER_TO_LEFT, 125),
    drawInsetSign(NO_ENTRY, 64, 76, 35),
  ),
};
