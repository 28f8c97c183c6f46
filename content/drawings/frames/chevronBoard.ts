import { COLORS, type Drawing, drawRectangle, fillPath, mirrorShape } from '../svg';

const WIDTH = 300;
const HEIGHT = 66;

function drawChevrons(positions: number[]): string {
  return positions.map((x) => fillPath(`M${x} 6h22l27 27l-27 27h-22l27 -27Z`, COLORS.white)).join('');
}

/** A red board with white chevrons that point in `direction`. */
export function drawChevronBoard(direction: 'left' | 'right' | 'both'): Drawing {
  const rightChevrons = drawChevrons(direction === 'both' ? [173, 244] : [31, 102, 173, 244]);
  const leftChevrons = mirrorShape(rightChevrons, WIDTH / 2);
  const chevrons = { left: leftChevrons, right: rightChevrons, both: leftChevrons + rightChevrons };
  const board =
    drawRectangle(0, 0, WIDTH, HEIGHT, COLORS.black, 3) +
    drawRectangle(2.5, 2.5, WIDTH - 5, HEIGHT - 5, COLORS.white, 1) +
    drawRectangle(6.5, 6.5, WIDTH - 13, HEIGHT - 13, COLORS.red);
  return { width: WIDTH, height: HEIGHT, body: board + chevrons[direction] };
}
