// Symbols of warning signs, in the 200 by 178 coordinates of the warning triangle.
import { drawText } from '../lettering';
import {
  clipShape,
  COLORS,
  drawCircle,
  drawRectangle,
  fillPath,
  mirrorShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawCarFront, drawCarRear } from './frontVehicles';
import { drawCarSide } from './sideVehicles';

const { black, white } = COLORS;
const CENTER_X = 100;

type Stone = readonly [x: number, y: number, radius: number];

function drawStones(stones: Stone[]): string {
  return stones.map(([x, y, radius]) => drawCircle(x, y, radius, black)).join('');
}

function drawWater(startX: number, waveCount: number): string {
  const wave = 'q5.5 -4 11 0t11 0'.repeat(waveCount);
  return [138, 146, 154].map((y) => strokePath(`M${startX} ${y}${wave}`, black, 3.6)).join('');
}

export function drawBarrierFence(): string {
  const pickets = [68, 84, 100, 116, 132].map((x) => fillPath(`M${x} 99l4 5V149h-8V104Z`, black));
  return pickets.join('') + strokePath('M58 108H142M58 140H142', black, 6);
}

export function drawTrafficLight(): string {
  const lamps = [COLORS.red, COLORS.yellow, COLORS.green].map((color, index) => {
    const y = 69 + index * 35;
    return drawCircle(CENTER_X, y, 15.2, black) + drawCircle(CENTER_X, y, 13.6, color);
  });
  return lamps.join('');
}

export function drawDrawbridge(): string {
  const bank = fillPath('M28 156L59 102H68V156Z', black);
  return drawWater(67, 3) + bank + mirrorShape(bank, CENTER_X) + strokePath('M72 104L114 63', black, 11);
}

export function drawQuayside(): string {
  const car = rotateShape(mirrorShape(drawCarSide(black, white)), 15);
  return translateShape(car, 100, 96, 0.58) + drawWater(79, 4) + fillPath('M28 156L57 106.5H84V156Z', black);
}

export function drawDescent(label: string): string {
  const caption = rotateShape(drawText(label, 104, 116, 35, black, 0.92), 25, 104, 116);
  return fillPath('M28 156L57 105L172 156Z', black) + caption;
}

export function drawAscent(label: string): string {
  const caption = rotateShape(drawText(label, 97, 116, 35, black, 0.92), -25, 97, 116);
  return fillPath('M172 156L143 105L28 156Z', black) + caption;
}

function drawTiltedCar(x: number, y: number, scale: number): string {
  return translateShape(rotateShape(drawCarRear(black, white), 7), x, y, scale);
}

export function drawSkiddingCar(): string {
  const leftTrack =
    'M72 111C56 114 53 120 62 126L76 135C83 140 78 146 66 152H91C100 144 99 136 88 130L71 121Q64 117 72 111Z';
  const rightTrack =
    'M110 117C96 121 94 127 104 131L123 138C132 142 131 148 126 152H151C149 141 143 134 131 131L112 126Q105 123 110 117Z';
  return drawTiltedCar(98, 91, 0.45) + fillPath(leftTrack + rightTrack, black);
}

export function drawUnevenRoad(): string {
  return fillPath(
    'M28 155L42 131H51C62 131 61 115 73 115S84 131 95 131H105C116 131 115 115 127 115S138 131 149 131H158L172 155Z',
    black,
  );
}

export function drawLooseGravel(): string {
  const trails = fillPath(
    'M84 152L103 128L105 130L85.5 153ZM91 152L132 124L134 127L92 153.5ZM108 152L128 145L129 148L108.5 153.5Z',
    black,
  );
  const stones = drawStones([
    [109, 109.5, 4.2],
    [110.5, 123, 5.5],
    [140, 121, 6.4],
    [136, 144, 5.5],
    [147.5, 138, 4.6],
  ]);
  return translateShape(drawCarFront(black, white), 47, 118, 0.75) + trails + stones;
}

export function drawSoftShoulder(): string {
  const gravel = drawStones([
    [104, 138, 2.2],
    [112, 139, 2.2],
    [103, 148.5, 2.2],
    [111, 145.5, 2.4],
    [119.5, 143, 2.2],
    [120, 149.5, 2.2],
    [130, 150.5, 2.4],
    [135, 144, 2.2],
  ]);
  return drawRectangle(44, 136.5, 54, 11, black) + drawTiltedCar(112, 115, 0.51) + gravel;
}

export function drawFallingRocks(): string {
  const cliff = fillPath('M70 154L75 146L84 143L98 124L101 113L111 99L114 84L123 70L171 154Z', black);
  return (
    cliff +
    drawStones([
      [62, 139, 11],
      [85, 125, 7.5],
      [77, 111, 5],
      [92, 102, 5],
      [105, 91, 4],
      [111, 76, 3.2],
    ])
  );
}

export function drawWindsock(): string {
  const outline = 'M78 89.5L142 110.5A5.3 5.3 0 0 1 141 121H78A15.75 15.75 0 0 1 78 89.5Z';
  const bands = fillPath(
    'M88 88A17 18 0 0 0 88 123H104A14 18 0 0 1 104 88ZM124 98A12 13 0 0 0 124 123H136A8 13 0 0 1 136 98Z',
    black,
  );
  const mouth = fillPath('M78 89.5A15.75 15.75 0 0 0 78 121A9 16 0 0 1 78 89.5Z', black);
  const pole = strokePath('M78.5 83V154', black, 6.5) + drawCircle(78.5, 83, 3.25, black);
  return (
    pole +
    fillPath(outline, white) +
    clipShape(bands + mouth, outline) +
    strokePath(outline, black, 2, 'round')
  );
}

export function drawTunnel(): string {
  const portal = fillPath('M57 154V117C57 94 76 78 100 78S143 94 143 117V154L128 133H95Z', black);
  const exit = fillPath('M95 133V119A16.5 16.5 0 0 1 128 119V134H95Z', white);
  return portal + exit + fillPath('M70 154L101 133H122L135 154Z', black);
}

export function drawTrafficQueue(): string {
  const car = drawCarRear(black, white);
  return (
    translateShape(car, 82, 107, 0.41) +
    translateShape(car, 102, 119, 0.45) +
    translateShape(car, 124, 132, 0.51)
  );
}

export function drawExclamationMark(): string {
  return (
    fillPath('M86.5 70A13.5 13.5 0 0 1 113.5 70L108 118Q107.5 122 103 122H97Q92.5 122 92 118Z', black) +
    drawCircle(CENTER_X, 140, 13.5, black)
  );
}

export function drawBoxJunction(): string {
  const box = 'M56 106H144V152H56Z';
  const diagonals = Array.from({ length: 9 }, (_, index) => `M${-32 + index * 22} 106l88 46`).join('');
  const hatching = strokePath(diagonals, black, 1.3);
  const grid = clipShape(hatching + mirrorShape(hatching, CENTER_X), box) + strokePath(box, black, 1.3);
  const clearance = drawRectangle(65, 100, 70, 18.5, white, 4);
  return grid + clearance + translateShape(drawCarRear(black, white), CENTER_X, 103, 0.64);
}
