import { type ArrowStyle, drawArrow } from '../pictograms/arrows';
import {
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  repeatShape,
  rotateShape,
  strokeDashedPath,
  strokePath,
  translateShape,
} from '../svg';
import {
  drawAsphaltPatch,
  drawOnBothSides,
  drawPavement,
  drawRightPavement,
  LINE_WIDTH,
  PATCH_CENTER,
  PATCH_SIZE,
  SCENERY_COLORS,
} from './patch';

const { white, yellow } = COLORS;

const DIRECTION_HINT: ArrowStyle = { color: SCENERY_COLORS.otherMarking, shaftWidth: 9, headWidth: 28 };
const CROSSING_ARROW: ArrowStyle = { color: white, shaftWidth: 7, headWidth: 22, headLength: 28 };

const NEAR_CORNERS = drawOnBothSides(drawPavement('M-10 100H0Q30 100 30 130V310H-10Z'));
const SIDE_PAVEMENTS = drawOnBothSides(drawRightPavement(278));

function rotateOnPatch(shape: string, degrees: number): string {
  return rotateShape(shape, degrees, PATCH_CENTER, PATCH_CENTER);
}

function drawSolidLine(x: number, color: string = white): string {
  return strokePath(`M${x} 0V${PATCH_SIZE}`, color, LINE_WIDTH);
}

/** A dashed line along the road whose pattern is symmetric about the middle of the patch. */
function drawDashedLine(
  x: number,
  dashLength: number,
  gapLength: number,
  color: string = white,
  width = LINE_WIDTH,
): string {
  const period = dashLength + gapLength;
  const startY = PATCH_CENTER - dashLength / 2 - period * Math.ceil(PATCH_CENTER / period);
  return strokeDashedPath(`M${x} ${startY}V${PATCH_SIZE}`, color, width, dashLength, gapLength);
}

/** Four pavement corners, each `size` wide, around a crossroads. */
function drawCrossroads(size: number): string {
  const corner = drawPavement(`M-10 -10H${size}V${size - 26}Q${size} ${size} ${size - 26} ${size}H-10Z`);
  return repeatShape(4, (index) => rotateOnPatch(corner, 90 * index));
}

function drawGiveWayLine(): string {
  return repeatShape(5, (index) => fillPath(`M${42 + 44 * index} 122h40l-20 58Z`, white));
}

function drawDirectedCrossingHalf(): string {
  const stripes = [18, 162, 208, 254].map((x) => drawRectangle(x, 160, 28, 100, white));
  const arrows = [180, 210, 240].map((y, index) => {
    const tailX = index === 1 ? 72 : 58;
    return drawArrow([tailX, y], [tailX + 80, y], CROSSING_ARROW);
  });
  return [...stripes, ...arrows].join('');
}

function drawIsland(outlinePath: string, hatching: string): string {
  return clipShape(hatching, outlinePath) + strokePath(outlinePath, white, 7, 'round');
}

/** Chevrons whose apexes point at the viewer, starting from the apex at `firstApexY`. */
function drawChevrons(firstApexY: number, count: number): string {
  return repeatShape(count, (index) =>
    strokePath(`M30 ${firstApexY + 62 * index - 120}l120 120l120 -120`, white, 19),
  );
}

const WIDENING_ISLAND = 'M150 284L66 -10H234Z';
const NARROWING_ISLAND = 'M150 16L66 310H234Z';

function drawBoxJunction(): string {
  const outlinePath = 'M46 46H254V254H46Z';
  const diagonals = repeatShape(5, (index) =>
    strokePath(`M${46 + (208 / 3) * (index - 2)} 46l208 208`, yellow, 7),
  );
  return clipShape(drawOnBothSides(diagonals), outlinePath) + strokePath(outlinePath, yellow, 11);
}

function drawTramTrack(): string {
  const sleepers = repeatShape(10, (index) =>
    drawRectangle(14, 11 + 30 * index, 66, 8, SCENERY_COLORS.otherMarking),
  );
  return sleepers + strokePath('M28 0V300M66 0V300', SCENERY_COLORS.kerb, 6);
}

function drawTramStopBoundary(y: number): string {
  return strokePath(`M98 ${y + 17}${'l26 -34l26 34'.repeat(3)}`, yellow, 10);
}

function drawCheckeredBand(): string {
  const cellSize = 25;
  return repeatShape(2, (row) =>
    strokeDashedPath(
      `M${row * cellSize} ${cellSize * (row - 0.5)}H${PATCH_SIZE}`,
      white,
      cellSize,
      cellSize,
      cellSize,
    ),
  );
}

/** Horizontal markings made of lines and stripes. Line widths are exaggerated for thumbnails. */
export const LINE_MARKINGS: Record<string, Drawing> = {
  'marking:1.1': drawAsphaltPatch(drawSolidLine(150)),
  'marking:1.2': drawAsphaltPatch(
    drawDashedLine(150, 28, 84, SCENERY_COLORS.otherMarking, 8),
    drawOnBothSides(drawRectangle(0, 0, 36, PATCH_SIZE, SCENERY_COLORS.shoulder) + drawSolidLine(56)),
  ),
  'marking:1.3': drawAsphaltPatch(drawSolidLine(137), drawSolidLine(163)),
  'marking:1.4': drawAsphaltPatch(drawRightPavement(222), drawSolidLine(196, yellow)),
  'marking:1.5': drawAsphaltPatch(drawDashedLine(150, 29, 87)),
  'marking:1.6': drawAsphaltPatch(drawDashedLine(150, 75, 25)),
  'marking:1.7': drawAsphaltPatch(
    drawCrossroads(56),
    strokeDashedPath('M170 291V270A140 140 0 0 0 30 130H0', white, 10, 17, 17),
  ),
  'marking:1.8': drawAsphaltPatch(
    drawDashedLine(70, 28, 84, SCENERY_COLORS.otherMarking, 8),
    drawPavement('M196 320V300C196 240 274 230 274 160V-10H320V320Z'),
    strokeDashedPath('M170 16V250', white, 26, 18, 50),
  ),
  'marking:1.9': drawAsphaltPatch(drawDashedLine(137, 75, 25), drawDashedLine(163, 75, 25)),
  'marking:1.10': drawAsphaltPatch(drawRightPavement(222), drawDashedLine(196, 38, 38, yellow)),
  'marking:1.11': drawAsphaltPatch(drawSolidLine(137), drawDashedLine(163, 54, 18)),
  'marking:1.12': drawAsphaltPatch(
    NEAR_CORNERS,
    strokePath('M150 160V300', SCENERY_COLORS.otherMarking, 8),
    drawRectangle(42, 130, 216, 32, white),
  ),
  'marking:1.13': drawAsphaltPatch(NEAR_CORNERS, drawGiveWayLine()),
  'marking:1.14.1': drawAsphaltPatch(
    SIDE_PAVEMENTS,
    repeatShape(5, (index) => drawRectangle(40 + 48 * index, 80, 28, 140, white)),
  ),
  'marking:1.14.2': drawAsphaltPatch(
    drawDirectedCrossingHalf(),
    rotateOnPatch(drawDirectedCrossingHalf(), 180),
  ),
  'marking:1.14.3': drawAsphaltPatch(
    drawCrossroads(66),
    rotateOnPatch(drawOnBothSides(strokeDashedPath('M116 26V274', white, 12, 28, 16)), 45),
  ),
  'marking:1.15': drawAsphaltPatch(
    SIDE_PAVEMENTS,
    strokeDashedPath('M40 105H262M40 195H262', white, 24.4, 24.4, 24.5),
  ),
  'marking:1.16.1': drawAsphaltPatch(
    drawIsland(
      WIDENING_ISLAND,
      repeatShape(6, (index) => strokePath(`M50 ${40 + 62 * index}l200 -200`, white, 19)),
    ),
    drawArrow([52, 170], [66, 262], DIRECTION_HINT),
    drawArrow([234, 262], [248, 170], DIRECTION_HINT),
  ),
  'marking:1.16.2': drawAsphaltPatch(
    drawIsland(WIDENING_ISLAND, drawChevrons(30, 4)),
    drawOnBothSides(drawArrow([226, 262], [250, 172], DIRECTION_HINT)),
  ),
  'marking:1.16.3': drawAsphaltPatch(
    drawIsland(NARROWING_ISLAND, drawChevrons(154, 4) + fillPath('M150 16L172 84L150 106L128 84Z', white)),
    drawOnBothSides(drawArrow([250, 128], [226, 38], DIRECTION_HINT)),
  ),
  'marking:1.17.1': drawAsphaltPatch(
    drawRightPavement(236),
    strokePath(`M230 24H140${'l56 42l-56 42'.repeat(3)}H230`, yellow, 10, 'round'),
  ),
  'marking:1.17.2': drawAsphaltPatch(
    drawTramTrack(),
    drawRightPavement(268),
    drawTramStopBoundary(62),
    drawTramStopBoundary(238),
  ),
  'marking:1.25': drawAsphaltPatch(
    translateShape(drawCheckeredBand(), 0, 105),
    translateShape(drawCheckeredBand(), 0, 195),
  ),
  'marking:1.26': drawAsphaltPatch(drawCrossroads(34), drawBoxJunction()),
};
