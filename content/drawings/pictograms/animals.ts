// Animals facing left, centred on the origin in a 100 by 100 box.
import { drawRectangle, fillPath, fillRoundedPath, mirrorShape, strokePath, translateShape } from '../svg';
import { drawWheel } from './wheel';

function drawCowHead(color: string): string {
  const horn = fillPath('M5 -13Q11 -16 10.5 -24Q15.5 -17 12 -11Z', color);
  const ear = fillPath('M10 -14.5Q15 -16.5 17.5 -14Q15 -10 10 -9.5Z', color);
  const face = fillPath('M-12.5 -14.5H12.5L11.5 -1L8.5 9Q8 12.5 4 12.5H-4Q-8 12.5 -8.5 9L-11.5 -1Z', color);
  return face + horn + ear + mirrorShape(horn + ear);
}

/** 100 wide and 88 high. */
export function drawCow(color: string): string {
  const back = 'M-10 -25H32Q39.5 -25 39.5 -17V0';
  const hindLeg = 'L48 12L49.8 40.5A3.2 3.2 0 0 1 43.4 41L40.5 20Q32 18 28 13';
  const udder = 'Q26 19 19 19Q13 19 11 15Q5 18 -1.5 18.5';
  const foreLeg = 'V40.7A3.3 3.3 0 0 1 -8.1 40.7L-9 20H-22Q-29 20 -31 13';
  const chest = 'L-36 -5H-26Q-21.5 -4.5 -20.5 -10L-18.5 -21Q-17.5 -25 -10 -25Z';
  const farForeLeg = fillPath('M-22.5 23H-15L-22.5 42A3.2 3.2 0 0 1 -28.5 39.5Z', color);
  const farHindLeg = fillPath('M28.5 18.5L34 22L22.5 42.3A3.2 3.2 0 0 1 16.8 39.2Z', color);
  const body = fillPath(back + hindLeg + udder + foreLeg + chest, color);
  return body + farForeLeg + farHindLeg + translateShape(drawCowHead(color), -33, -19, 0.95);
}

/** Leaps to the upper left; 70 wide and 100 high. */
export function drawDeer(color: string): string {
  const antlers = strokePath(
    'M-7.5 -33L-15 -40L-14 -46.5M-7.5 -33L2.5 -43L3.5 -48.5M-7.5 -33V-43M-1 -39.5L5 -39',
    color,
    2.8,
    'round',
  );
  const head = 'M-22 -33L-9 -34Q-6 -34.5 -4 -32.5L1.5 -32.5Q0.5 -28 -4.5 -27.5';
  const back = 'Q-3 -17 0.5 -12L26 4.5L31.5 3Q31.5 7.5 28.5 10Q28 15 24 20L27 28L22.5 30Q15 24 12 17';
  const chest = 'Q2 13 -8 5Q-17 3 -16.5 -5L-13.5 -23.5L-22.5 -28.5Q-25.5 -31.5 -22 -33Z';
  const nearLegs = strokePath('M-12 1L-28 -5.5L-32 15.5M19.5 19.5L25 28L32 47.4', color, 5, 'round');
  const farLegs = strokePath('M-14 8L-17.5 17L-12 32M17.5 31L19 36L18 46', color, 5, 'round');
  return antlers + fillPath(head + back + chest, color) + nearLegs + farLegs;
}

/** A harnessed horse and the front of its cart; 100 wide and 58 high. */
export function drawHorseCart(color: string, background: string): string {
  const head = 'M-41 -25L-44 -29.5L-38.5 -27.5Q-31 -24 -24 -13';
  const back = 'Q-14 -11 -4 -13Q5 -14 5 -5L6 9L-30 2.5Q-35 0 -35 -5';
  const throat = 'L-41 -18L-47 -13.5Q-50.5 -13 -49.5 -16.5Z';
  const body = fillRoundedPath(head + back + throat, color, 0.5);
  const collar = strokePath('M-33 -16L-28.5 -22', color, 3.4, 'round');
  const tail = fillPath('M1 -12.5Q9 -14 10 -6Q10.5 -1 12.5 3Q6.5 2 6.5 -5Q6.5 -9.5 3 -9Z', color);
  const nearLegs = strokePath('M-31 1L-41.5 13L-37.5 23.5M3.5 6L6.5 16L6 26', color, 4.4, 'round');
  const farLegs = strokePath('M-25.5 4L-26.5 26M-2 8L-3.5 15L-9 26', color, 4.4, 'round');
  const shaft = strokePath('M-41 -0.5L24 10', color, 3.4);
  const cart = drawRectangle(26, -4, 24, 17, color) + drawWheel(28.5, 19, 9, color, background);
  return body + collar + tail + nearLegs + farLegs + shaft + cart;
}
