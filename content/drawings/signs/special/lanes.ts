import { drawInsetSpeedLimit } from '../../frames/inset';
import { drawRectangleSign, drawSquareSign } from '../../frames/rectangle';
import { type ArrowStyle, drawArrow, drawCurvedArrow, HEADINGS } from '../../pictograms/arrows';
import { COLORS, type Drawing, mirrorShape, strokeDashedPath, strokePath } from '../../svg';

const { blue, white } = COLORS;

const WIDE_ARROW: ArrowStyle = { color: white, shaftWidth: 29 };
const NARROW_ARROW: ArrowStyle = { color: white, shaftWidth: 14.5 };

function drawMultilaneSign(parts: string[]): Drawing {
  return drawRectangleSign(300, 150, blue, parts.join(''));
}

function drawThreeLaneDirections(): Drawing {
  return drawMultilaneSign([
    drawArrow([74, 144], [74, 18], NARROW_ARROW),
    drawCurvedArrow('M74 106Q74 80 54 80H51', [51, 80], HEADINGS.left, NARROW_ARROW),
    drawArrow([150, 144], [150, 18], NARROW_ARROW),
    drawCurvedArrow('M226 144V70Q226 48 248 48', [248, 48], HEADINGS.right, NARROW_ARROW),
    strokeDashedPath('M111 144V66M191 144V66', white, 5, 14, 6),
  ]);
}

function drawSingleLaneDirections(): Drawing {
  return drawSquareSign(
    drawArrow([124, 291], [124, 32], WIDE_ARROW) +
      drawCurvedArrow('M124 206Q124 156 174 156H184', [184, 156], HEADINGS.right, WIDE_ARROW) +
      strokeDashedPath('M56 291V140M206 291V218', white, 9, 30, 11),
  );
}

function drawRightLaneStart(): string {
  return (
    drawArrow([96, 291], [96, 32], WIDE_ARROW) +
    drawCurvedArrow('M96 266L188 174Q204 158 204 136V100', [204, 100], HEADINGS.up, WIDE_ARROW) +
    strokeDashedPath('M150 9V122', white, 9, 30, 11)
  );
}

function drawRightLaneEnd(): string {
  return (
    drawArrow([86, 291], [86, 32], WIDE_ARROW) +
    drawCurvedArrow('M214 291V140Q214 123 202 111L173 82', [173, 82], HEADINGS.upLeft, WIDE_ARROW) +
    strokeDashedPath('M150 291V178', white, 9, 30, 11)
  );
}

function drawTwoWayLanes(): Drawing {
  return drawMultilaneSign([
    drawArrow([55, 0], [55, 132], NARROW_ARROW),
    strokeDashedPath('M103 6V144', white, 5, 14.6, 6),
    drawArrow([150, 0], [150, 132], NARROW_ARROW),
    strokePath('M197 0V144', white, 5),
    drawArrow([245, 144], [245, 18], NARROW_ARROW),
  ]);
}

function drawLaneSpeedLimits(): Drawing {
  return drawMultilaneSign(
    [100, 80, 50].map((speed, index) => {
      const x = 64 + 86 * index;
      return drawArrow([x, 144], [x, 17], NARROW_ARROW) + drawInsetSpeedLimit(speed, x, 84, 26);
    }),
  );
}

/** Signs 5.15.1 to 5.15.8: directions and number of lanes. */
export const LANE_SIGNS: Record<string, Drawing> = {
  'sign:5.15.1': drawThreeLaneDirections(),
  'sign:5.15.2': drawSingleLaneDirections(),
  'sign:5.15.3': drawSquareSign(drawRightLaneStart()),
  'sign:5.15.4': drawSquareSign(mirrorShape(drawRightLaneStart(), 150)),
  'sign:5.15.5': drawSquareSign(drawRightLaneEnd()),
  'sign:5.15.6': drawSquareSign(mirrorShape(drawRightLaneEnd(), 150)),
  'sign:5.15.7': drawTwoWayLanes(),
  'sign:5.15.8': drawLaneSpeedLimits(),
};
