import { drawPlate } from '../../frames/plate';
import { drawCrossedHammers, drawHolidayStar, drawPlateText } from '../../pictograms/plateSymbols';
import { type Drawing, translateShape } from '../../svg';

const MINUTES_FONT_SIZE = '80%';

/** Draws a period such as "8.00–17.30" with its minutes smaller than its hours. */
function drawPeriod(period: string, centerY: number, height: number): string {
  const markup = period.replace(/\.(\d\d)/g, `.<tspan font-size="${MINUTES_FONT_SIZE}">$1</tspan>`);
  return drawPlateText(markup, 0, centerY, height, 0.74);
}

function drawDayAndPeriodPlate(daySymbol: string): Drawing {
  return drawPlate(translateShape(daySymbol, 0, -23, 0.5) + drawPeriod('8.00–17.30', 30, 40));
}

/** Plates 8.5.1 to 8.5.7: days and hours of effect. */
export const TIME_PLATES: Record<string, Drawing> = {
  'sign:8.5.1': drawPlate(drawHolidayStar()),
  'sign:8.5.2': drawPlate(drawCrossedHammers()),
  'sign:8.5.3': drawPlate(
    drawPlateText('понедельник–', 0, -20, 25, 0.83) + drawPlateText('–среда', 0, 14, 25, 0.83),
  ),
  'sign:8.5.4': drawPlate(drawPeriod('8.00–17.30', -2, 40)),
  'sign:8.5.5': drawDayAndPeriodPlate(drawHolidayStar()),
  'sign:8.5.6': drawDayAndPeriodPlate(drawCrossedHammers()),
  'sign:8.5.7': drawPlate(drawPlateText('понедельник', 0, -28, 25, 0.83) + drawPeriod('8.30–9.30', 17, 34)),
};
