// The controller's three signals of clause 6.10. The figure stands on y = 580, centred on x = 0.
import {
  clipShape,
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawArm, HAND_WITH_BATON, OPEN_HAND } from './officerParts';
import { PALETTE } from './palette';

const SIZE = 640;
const SHOULDER_X = 42;
const SHOULDER_Y = 254;

const { black, red } = COLORS;
const { reflector, skin, skinShade, steel, uniform, uniformShade, vest } = PALETTE;

function addMirrorImage(half: string): string {
  return half + mirrorShape(half);
}

/** Fills `outline` as a vest with two reflective bands and `details`. */
function drawVest(outline: string, details: string): string {
  const bands = [300, 328].map(
    (y) => drawRectangle(-60, y - 1, 120, 14, steel) + drawRectangle(-60, y, 120, 12, reflector),
  );
  return fillPath(outline, vest) + clipShape(details + bands.join(''), outline);
}

function drawHeadFront(): string {
  const neck = fillPath('M-12 205H12V232L0 244L-12 232Z', skinShade);
  const face = fillPath('M-22 168H22V194C22 210 11 221 0 221S-22 210 -22 194Z', skin);
  const ear = addMirrorImage(drawRectangle(19, 185, 8, 15, skinShade, 4));
  const temple = addMirrorImage(fillPath('M18 170H24V186L20 190Z', black));
  const eyes = addMirrorImage(drawCircle(9, 191, 2.2, black));
  const noseAndMouth = strokePath('M-3 201Q0 203.5 3 201M-6 209.5Q0 211 6 209.5', skinShade, 2, 'round');
  const crown = fillPath('M-24 166L-39 153C-36 141 -16 134 0 134S36 141 39 153L24 166Z', uniform);
  const band = fillPath('M-24.5 163Q0 156 24.5 163V175H-24.5Z', red);
  const visor = fillPath('M-25.5 173Q0 165 25.5 173C24 182 12 185.5 0 185.5S-24 182 -25.5 173Z', black);
  return neck + ear + face + temple + eyes + noseAndMouth + crown + band + visor;
}

function drawBodyFront(): string {
  const trouserLeg = fillPath('M-0.5 370H41C44 420 40 470 39 490L37 560H11L7 480L-0.5 410Z', uniformShade);
  const boot = fillPath('M12 556H36C37 564 48 568 48 576Q48 581 42 581H15Q10 581 10 575Z', black);
  const jacket = fillPath(
    'M-14 226H14L46 238L43 300L40 350L45 388Q0 396 -45 388L-40 350L-43 300L-46 238Z',
    uniform,
  );
  const straps = addMirrorImage(
    drawRectangle(20, 226, 12, 76, steel) + drawRectangle(21, 226, 10, 76, reflector),
  );
  const vestFront = drawVest(
    'M-17 227L0 262L17 227L37 234C35 258 37 274 44 282L42 356H-42L-44 282C-37 274 -35 258 -37 234Z',
    straps,
  );
  const zipper = strokePath('M0 262V356', steel, 1.5);
  const belt = drawRectangle(-42, 354, 84, 12, black, 2) + drawRectangle(-8, 353, 16, 14, steel, 2);
  return addMirrorImage(trouserLeg + boot) + jacket + vestFront + zipper + belt;
}

/** Faces the viewer. Both arms are given as drawn on the right; the right arm is then mirrored to the left. */
function drawOfficerFront(rightArm: string, leftArm: string): string {
  const collar = addMirrorImage(fillPath('M12 220L19 228L11 250L-0.3 245V236Z', uniformShade));
  return mirrorShape(rightArm) + leftArm + drawBodyFront() + drawHeadFront() + collar;
}

function drawOfficerWithArmsOut(): string {
  return drawOfficerFront(
    drawArm(SHOULDER_X, SHOULDER_Y, 0, HAND_WITH_BATON),
    drawArm(SHOULDER_X, SHOULDER_Y, 0, OPEN_HAND),
  );
}

export function drawOfficerWithArmUp(): string {
  const armpit = fillPath('M30 240H58Q54 272 42 296H30Z', uniform);
  const raisedArm = armpit + drawArm(SHOULDER_X, SHOULDER_Y - 8, -77, HAND_WITH_BATON);
  const handWithThumbInward = rotateShape(mirrorShape(OPEN_HAND), 180);
  return drawOfficerFront(raisedArm, drawArm(SHOULDER_X, SHOULDER_Y, 80, handWithThumbInward));
}

function drawHeadProfile(): string {
  const neck = fillPath('M-15 200H9L10 230H-15Z', skinShade);
  const face = fillPath(
    'M-22 170H23L24 190L30 201Q30 203 25 204L24 214Q23 222 14 221C4 219 -4 214 -8 206L-20 200Z',
    skin,
  );
  const nape = fillPath('M-24 170H7L5 189H-8L-16 200C-23 195 -25 184 -24 170Z', black);
  const features =
    drawRectangle(-8, 185, 10, 15, skinShade, 5) +
    drawCircle(17, 191, 2.2, black) +
    strokePath('M18 210H23.5', skinShade, 2, 'round');
  const crown = fillPath('M-25 168L-39 158C-24 146 12 133 36 136L25 165Z', uniform);
  const band = fillPath('M-25.5 166L25.5 162V174L-25 178Z', red);
  const visor = fillPath('M2 175L25.5 171Q36 175 43 185Q20 185 2 175Z', black);
  return neck + face + nape + features + crown + band + visor;
}

function drawLegProfile(color: string): string {
  const trouserLeg = fillPath(
    'M-28 370H26C26 420 20 460 17 480L11 560H-17C-20 530 -22 505 -17 478C-22 440 -32 410 -28 370Z',
    color,
  );
  const boot = fillPath('M-16 556H10C16 566 40 566 42 577Q42 581 38 581H-15Q-19 581 -18 574Z', black);
  return trouserLeg + boot;
}

/** Faces right with the right arm, which is the nearer one, stretched forward. */
function drawOfficerProfile(): string {
  const legs = translateShape(drawLegProfile(uniform), 9, -2) + drawLegProfile(uniformShade);
  const jacket = fillPath(
    'M-17 226H10C26 244 34 262 33 290L30 350L36 388Q2 396 -33 388L-26 350C-34 300 -36 250 -17 226Z',
    uniform,
  );
  const vestSide = drawVest('M-20 230L12 232C28 246 35 262 34 290L32 356H-28C-34 300 -38 254 -20 230Z', '');
  const belt = drawRectangle(-29, 354, 62, 12, black, 2) + drawRectangle(28, 353, 6, 14, steel, 2);
  const collar = fillPath('M-17 216L11 226L17 238L-22 233Z', uniformShade);
  return legs + jacket + vestSide + belt + drawHeadProfile() + collar + drawArm(-4, 258, 0, HAND_WITH_BATON);
}

function drawGesture(officer: string, centerX: number, offsetY: number, scale: number): Drawing {
  const ground = `<ellipse cy="579" rx="96" ry="11" fill="${reflector}"/>`;
  return { width: SIZE, height: SIZE, body: translateShape(ground + officer, centerX, offsetY, scale) };
}

export const GESTURES: Record<string, Drawing> = {
  'illustration:gesture-arms-out': drawGesture(drawOfficerWithArmsOut(), 362, -118, 1.21),
  'illustration:gesture-arm-forward': drawGesture(drawOfficerProfile(), 240, -118, 1.21),
  'illustration:gesture-arm-up': drawGesture(drawOfficerWithArmUp(), 326, 4, 1.06),
};
