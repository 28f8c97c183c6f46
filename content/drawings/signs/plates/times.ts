import { drawPlate } from '../../frames/plate';
import { drawPeriod } from '../../lettering';
import { drawCrossedHammers, drawHolidayStar, drawPlateText } from '../../pictograms/plateSymbols';
import { COLORS, type Drawing, translateShape } from '../../svg';

function drawHours(period: string, centerY: number, height: number): string {
  return drawPeriod(period, 0, centerY, { color: COLORS.black, height, scaleX: 0.85 });
}

function drawDayAndPeriodPlate(daySymbol: string): Drawing {
  return drawPlate(translateShape(daySymbol, 0, -23, 0.5) + drawHours('8.00–17.30', 30, 40));
}

/** Plates 8.5.1 to 8.5.7: days and hours of effect. */
export const TIME_PLATES: Record<string, Drawing> = {
  'sign:8.5.1': drawPlate(drawHolidayStar()),
  'sign:8.5.2': drawPlate(drawCrossedHammers()),
  'sign:8.5.3': drawPlate(
    drawPlateText('понедельник–', 0, -20, 25, 0.83) + drawPlateText('–среда', 0, 14, 25, 0.83),
  ),
  'sign:8.5.4': drawPlate(drawHours('8.00–17.30', -2, 40)),
  'sign:8.5.5': drawDayAndPeriodPlate(drawHolidayStar()),
  'sign:8.5.6': drawDayAndPeriodPlate(drawCrossedHammers()),
  'sign:8.5.7': drawPlate(drawPlateText('понедельник', 0, -28, 25, 0.83) + drawHours('8.30–9.30', 17, 34)),
};
