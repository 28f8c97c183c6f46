import { drawPanelSign } from '../frames/panel';
import { drawDistance, drawLabel, drawText } from '../lettering';
import { drawArrow } from '../pictograms/arrows';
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
import { drawBusSide, drawLowTruckSide } from '../pictograms/sideVehicles';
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

const DISTANCE_AHEAD = drawDistance(800, 100, 252, { color: white, height: 32 });
const DISTANCE_TO_THE_RIGHT =
  drawDistance(100, 24, 252, { color: white, height: 32, anchor: 'start' }) +
  drawArrow([137, 252], [177, 252], { color: white, shaftWidth: 14, headWidth: 32, headLength: 25 });

const HOSPITAL = translateShape(drawCross(50, 12, red), 0, -30) + translateShape(drawBed(), 0, 36);
const TRUCK_AND_BUS =
  translateShape(drawLowTruckSide(black, white), 0, -29, 0.98) +
  translateShape(drawBusSide(black, white), 0, 33, 0.98);
const EMERGENCY_PHONE =
  translateShape(rotateShape(drawHandset(), -38), 18, -8) + drawText('S.O.S.', -28, 66, 36, black, 0.8);

/** Group 7: service signs. */
export const SERVICE_SIGNS: Record<string, Drawing> = {
  'sign:7.1': drawPanelSign(drawCross(82, 24, red)),
  'sign:7.2': drawPanelSign(HOSPITAL),
  'sign:7.3': drawPanelSign(drawFuelPump(), DISTANCE_AHEAD),
  'sign:7.4': drawPanelSign(drawWrench(), DISTANCE_TO_THE_RIGHT),
  'sign:7.5': drawPanelSign(drawCarWash()),
  'sign:7.6': drawPanelSign(translateShape(rotateShape(drawHandset(), 31), 8, 4)),
  'sign:7.7': drawPanelSign(drawCutlery()),
  'sign:7.8': drawPanelSign(drawWaterTap()),
  'sign:7.9': drawPanelSign(drawBed()),
  'sign:7.10': drawPanelSign(drawTent()),
  'sign:7.11': drawPanelSign(drawRestArea()),
  'sign:7.12': drawPanelSign(drawPanelText('ДПС', 0, 47, 0.82)),
  'sign:7.13': drawPanelSign(drawPanelText('Полиция', -1, 32, 0.66), DISTANCE_TO_THE_RIGHT),
  'sign:7.14.1': drawPanelSign(
    translateShape(drawLowTruckSide(black, white), 0, -2, 1.1),
    drawCheckpointCaption('Таможенный'),
  ),
  'sign:7.14.2': drawPanelSign(TRUCK_AND_BUS, drawCheckpointCaption('Транспортный')),
  'sign:7.15': drawPanelSign(
    drawPanelText('Радио', -4, 34, 0.8),
    drawCaption('68,0', 232, 24, 0.9) + drawCaption('МГц', 269, 24, 0.9),
  ),
  'sign:7.16': drawPanelSign(
    drawPanelText('Связь', -30, 35, 0.8) + drawPanelText('27 МГц', 23, 30, 0.76),
    drawCaption('9 канал', 247, 29, 0.86),
  ),
  'sign:7.17': drawPanelSign(drawSwimmer()),
  'sign:7.18': drawPanelSign(drawPanelText('WC', 0, 50, 0.82)),
  'sign:7.19': drawPanelSign(EMERGENCY_PHONE),
  'sign:7.20': drawPanelSign(drawFireExtinguisher()),
  'sign:7.21': drawPanelSign(drawChargingStation(), DISTANCE_AHEAD),
};
