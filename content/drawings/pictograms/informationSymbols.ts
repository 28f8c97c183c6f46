// Each pictogram is centred on the origin and fits a 100 by 100 box.
import { drawCircle, drawRectangle, fillPath, strokePath, translateShape } from '../svg';
import { drawCarRear } from './frontVehicles';
import { drawRing } from './parts';

/** The letter of the parking sign; 68 wide and 100 high. */
export function drawParkingLetter(color: string): string {
  return strokePath('M-27 50V-43.2H2A25 25 0 0 1 2 6.8H-27', color, 13.6);
}

/** A car inside a charging cable, as on plate 8.4.3.1; 100 wide and 92 high. */
export function drawElectricCar(color: string, background: string): string {
  const cable = strokePath('M5 -41A41 41 0 1 1 -36 0V-20', color, 8);
  const plug = drawRectangle(-50, -34, 28, 17, color, 3) + strokePath('M-44 -33V-46M-28 -33V-46', color, 3);
  return cable + plug + translateShape(drawCarRear(color, background), 5, 0, 0.52);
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

/** Flies to the right; 100 wide and 92 high. */
export function drawAirplane(color: string): string {
  const upperSide = 'Q48 -7 36 -7H14L-14 -46H-25L-8 -7H-32L-42 -20H-50L-44 0';
  const lowerSide = 'L-50 20H-42L-32 7H-8L-25 46H-14L14 7H36Q48 7 50 0';
  return fillPath(`M50 0${upperSide}${lowerSide}Z`, color);
}
