// Each pictogram is centred on the origin and fits a 100 by 100 box.
import { drawCircle, drawRectangle, drawRing, fillPath, strokePath, translateShape } from '../svg';

/** The letter of the parking sign; 68 wide and 100 high. */
export function drawParkingLetter(color: string): string {
  return strokePath('M-27 50V-43.2H2A25 25 0 0 1 2 6.8H-27', color, 13.6);
}

function buildStarPath(rayCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = Array.from({ length: 2 * rayCount }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / rayCount - 0.2;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** A camera with its flash firing; 100 wide and 70 high. */
export function drawCamera(color: string, background: string): string {
  const body = drawRectangle(-50, -11, 93, 46, color, 4) + drawRectangle(17, -21, 9, 11, color, 1);
  const viewfinder =
    drawRectangle(-44, -5, 15, 7, background, 3.5) + drawRectangle(-42, -3.2, 11, 3.4, color, 1.7);
  const lensRings = [22.5, 15.5, 9].map((radius) => drawRing(17, 8.5, radius, background, 2.2));
  const flashPath = buildStarPath(8, 12.5, 5.8);
  const flash =
    strokePath(flashPath, background, 4, 'round') +
    fillPath(flashPath, background) +
    strokePath(flashPath, color, 1.4, 'round');
  return (
    body + viewfinder + drawCircle(17, 8.5, 25, color) + lensRings.join('') + translateShape(flash, 37, -21.5)
  );
}
