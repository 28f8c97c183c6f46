import { drawCancellationStripes, drawProhibitoryCircle } from '../frames/circle';
import { drawSquareSign } from '../frames/rectangle';
import { drawInvertedTriangle, drawWarningTriangle } from '../frames/triangle';
import { drawText } from '../lettering';
import { drawArrow } from '../pictograms/arrows';
import {
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';

const { black, red, white, yellow } = COLORS;
const SIZE = 200;
const CENTER = SIZE / 2;

function drawDiamond(side: number, cornerRadius: number, color: string): string {
  const corner = CENTER - side / 2;
  return rotateShape(drawRectangle(corner, corner, side, side, color, cornerRadius), 45, CENTER, CENTER);
}

function drawMainRoadSign(overlay = ''): Drawing {
  const plate =
    drawDiamond(147, 10, black) +
    drawDiamond(142, 7.5, white) +
    drawDiamond(136.5, 5, black) +
    drawDiamond(130.5, 3, white);
  const field = drawDiamond(92, 10, black) + drawDiamond(87.5, 8, yellow);
  return { width: SIZE, height: SIZE, body: plate + field + overlay };
}

function drawOctagon(apothem: number, color: string): string {
  const halfSide = apothem * Math.tan(Math.PI / 8);
  const outline = `M${-halfSide} ${-apothem}H${halfSide}L${apothem} ${-halfSide}V${halfSide}L${halfSide} ${apothem}H${-halfSide}L${-apothem} ${halfSide}V${-halfSide}Z`;
  return translateShape(fillPath(outline, color), CENTER, CENTER);
}

function drawStopSign(): Drawing {
  const plate = drawOctagon(100, black) + drawOctagon(97.2, white) + drawOctagon(93, red);
  return { width: SIZE, height: SIZE, body: plate + drawText('STOP', CENTER, 128, 77, white, 0.82) };
}

/** The main road with a minor road along `minorRoadPath`, mirrored when it joins from the left. */
function drawJunctionSign(minorRoadPath: string, side: 'left' | 'right' = 'right'): Drawing {
  const roads = strokePath('M100 61V154', black, 22) + strokePath(minorRoadPath, black, 9);
  return drawWarningTriangle(side === 'right' ? roads : mirrorShape(roads, CENTER));
}

function drawYieldToOncomingSign(): Drawing {
  const style = { shaftWidth: 18, headWidth: 50, headLength: 43 };
  const oncoming = drawArrow([81, 34], [81, 134], { ...style, color: black });
  return drawProhibitoryCircle(oncoming + drawArrow([112, 180], [112, 103], { ...style, color: red }));
}

function drawPriorityOverOncomingSign(): Drawing {
  const oncomingOutline = 'M110 0H136V77H157L123 135L89 77H110Z';
  const oncoming = strokePath(oncomingOutline, white, 8) + fillPath(oncomingOutline, red);
  const style = { color: white, shaftWidth: 33, headWidth: 84, headLength: 70 };
  return drawSquareSign(oncoming + drawArrow([178, 300], [178, 87], style));
}

const SQUARE_BRANCH = 'M100 103H138';
const FORWARD_BRANCH = 'M103 115L130 88';
const BACKWARD_BRANCH = 'M103 110L144 149';

export const PRIORITY_SIGNS: Record<string, Drawing> = {
  'sign:2.1': drawMainRoadSign(),
  'sign:2.2': drawMainRoadSign(drawCancellationStripes(67, 4.6)),
  'sign:2.3.1': drawJunctionSign('M62 103H138'),
  'sign:2.3.2': drawJunctionSign(SQUARE_BRANCH),
  'sign:2.3.3': drawJunctionSign(SQUARE_BRANCH, 'left'),
  'sign:2.3.4': drawJunctionSign(FORWARD_BRANCH),
  'sign:2.3.5': drawJunctionSign(FORWARD_BRANCH, 'left'),
  'sign:2.3.6': drawJunctionSign(BACKWARD_BRANCH),
  'sign:2.3.7': drawJunctionSign(BACKWARD_BRANCH, 'left'),
  'sign:2.4': drawInvertedTriangle(),
  'sign:2.5': drawStopSign(),
  'sign:2.6': drawYieldToOncomingSign(),
  'sign:2.7': drawPriorityOverOncomingSign(),
};
