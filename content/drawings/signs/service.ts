import { drawServiceSign } from '../frames/service';
import { drawArrow } from '../pictograms/arrows';
import { drawLabel } from '../pictograms/lettering';
import {
  drawBed,
  drawCarWash,
  drawCross,
  drawCutlery,
  drawFireExtinguisher,
  drawFuelPump,
  drawHandset,
  drawPlug,
  drawRestArea,
  drawSwimmer,
  drawTent,
  drawWaterTap,
  drawWrench,
} from '../pictograms/serviceSymbols';
import { drawBusSide, drawTruckSide } from '../pictograms/sideVehicles';
import {
  COLORS,
  type Drawing,
  mirrorShape,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';

const { black, red, white } = COLORS;

function drawPanelText(text: string, centerY: number, height: number, scaleX: number): string {
  return drawLabel(text, 0, centerY, { color: black, height, scaleX });
}

function drawCaption(text: string, centerY: number, height: number, scaleX: number): string {
  return drawLabel(text, 100, centerY, { color: white, height, scaleX });
}

function drawCheckpointCaption(kind: string): string {
  return drawCaption(kind, 240, 18, 0.8) + drawCaption('контроль', 266, 18, 0.8);
}

function drawChargingStation(): string {
  const plug = translateShape(mirrorShape(drawPlug()), -15, 54, 0.33);
  const cable = strokePath(`M0 54h4${repeatShape(3, () => 'q2.5 -7 5 0t5 0')}`, black, 3, 'round');
  return translateShape(drawFuelPump(), -8, -18, 0.69) + plug + cable;
}

const DISTANCE_AHEAD = drawCaption('800 м', 252, 32, 0.72);
const DISTANCE_TO_THE_RIGHT =
  drawLabel('100 м', 26, 252, { color: white, height: 32, scaleX: 0.66, anchor: 'start' }) +
  drawArrow([137, 252], [177, 252], { color: white, shaftWidth: 14, headWidth: 32, headLength: 25 });

const HOSPITAL = translateShape(drawCross(50, 12, red), 0, -30) + translateShape(drawBed(), 0, 36);
const TRUCK_AND_BUS =
  translateShape(drawTruckSide(black, white), 0, -31, 0.96) +
  translateShape(drawBusSide(black, white), 0, 33, 0.98);
const EMERGENCY_PHONE =
  translateShape(rotateShape(drawHandset(), -38), 14, -7) +
  drawLabel('S.O.S.', -29, 52, { color: black, height: 27, scaleX: 0.6 });

/** Group 7: service signs. */
export const SERVICE_SIGNS: Record<string, Drawing> = {
  'sign:7.1': drawServiceSign(drawCross(82, 24, red)),
  'sign:7.2': drawServiceSign(HOSPITAL),
  'sign:7.3': drawServiceSign(drawFuelPump(), DISTANCE_AHEAD),
  'sign:7.4': drawServiceSign(drawWrench(), DISTANCE_TO_THE_RIGHT),
  'sign:7.5': drawServiceSign(drawCarWash()),
  'sign:7.6': drawServiceSign(translateShape(rotateShape(drawHandset(), 31), 7, 3)),
  'sign:7.7': drawServiceSign(drawCutlery()),
  'sign:7.8': drawServiceSign(drawWaterTap()),
  'sign:7.9': drawServiceSign(drawBed()),
  'sign:7.10': drawServiceSign(drawTent()),
  'sign:7.11': drawServiceSign(drawRestArea()),
  'sign:7.12': drawServiceSign(drawPanelText('ДПС', 0, 47, 0.82)),
  'sign:7.13': drawServiceSign(drawPanelText('Полиция', -1, 32, 0.66), DISTANCE_TO_THE_RIGHT),
  'sign:7.14.1': drawServiceSign(
    translateShape(drawTruckSide(black, white), 0, -3, 1.08),
    drawCheckpointCaption('Таможенный'),
  ),
  'sign:7.14.2': drawServiceSign(TRUCK_AND_BUS, drawCheckpointCaption('Транспортный')),
  'sign:7.15': drawServiceSign(
    drawPanelText('Радио', -4, 34, 0.8),
    drawCaption('68,0', 231, 26, 0.86) + drawCaption('МГц', 266, 26, 0.86),
  ),
  'sign:7.16': drawServiceSign(
    drawPanelText('Связь', -30, 35, 0.8) + drawPanelText('27 МГц', 23, 30, 0.76),
    drawCaption('9 канал', 247, 29, 0.86),
  ),
  'sign:7.17': drawServiceSign(drawSwimmer()),
  'sign:7.18': drawServiceSign(drawPanelText('WC', 0, 50, 0.82)),
  'sign:7.19': drawServiceSign(EMERGENCY_PHONE),
  'sign:7.20': drawServiceSign(drawFireExtinguisher()),
  'sign:7.21': drawServiceSign(drawChargingStation(), DISTANCE_AHEAD),
};
