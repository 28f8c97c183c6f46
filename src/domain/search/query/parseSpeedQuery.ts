export interface SpeedQuery {
  /** Absent when the query has a measured speed but no limit. */
  excessKmh?: number;
  isRepeated: boolean;
}

const EXCESS_PATTERN = /^на \d+ ?км[ /]?ч|превы[сш]|перебор|сверх|быстрее|(плюс|\+) ?\d/;
const SPEED_PATTERN = /скорост|км|ехал|едет|езда|гнал|летел|несся|разогнал|ограничени|разрешен|радар/;
/** Precedes the limit: «110 при 60», «110 вместо 60», «в зоне 60 ехал 110». */
const LIMIT_PATTERN = /(^| )(при|вместо|где|зоне|знак[а-я]*|ограничени[а-я]+|разрешен[а-я]*) /;
const RANGE_PATTERN = /\d ?(-|–|до|но не более( чем)?( на)?) ?\d|на \d+ \d/;
const LOWER_BOUND_PATTERN = /более|больше|свыше|выше \d|от \d/;
const OTHER_QUANTITY_PATTERN =
  /габарит|масс[аыеу]|вес[а ]|нагрузк|перегруз|высот|ширин|длин|шум|процент|%|тонн|\d ?(см|т|кг|мин|час|дн|руб|метр|м( |$)|лет|год)/;
const MEASURED_SPEED_PATTERN =
  /(ехала?|гнала?|летела?|несся|шел)( [а-я]+){0,2} \d{2,3}( |$)|^\d{2,3} ?км[ /]?ч$/;
const REPEAT_PATTERN = /повтор|второй раз|снова|опять|дважды/;

function getExcessKmh(text: string, [first, second]: number[]): number | undefined {
  if (first === undefined) return undefined;
  const namesExcess = EXCESS_PATTERN.test(text);

  if (second === undefined) {
    if (!namesExcess && !/скорост[а-я]* (больше |выше )?на \d/.test(text)) return undefined;
    return LOWER_BOUND_PATTERN.test(text.replace(/не (более|больше)/, '')) ? first + 1 : first;
  }
  if (RANGE_PATTERN.test(text) && (namesExcess || /скорост/.test(text))) return Math.max(first, second);
  if (namesExcess && new RegExp(`(превы[а-я]+|скорост[а-я]+) на ${first}`).test(text)) return first;

  const [beforeFirst = '', beforeSecond = ''] = text.split(/\d+/);
  const isBareComparison = /\d+ (при|вместо|в зоне) \d+$|^\d+ на \d+$/.test(text.trim());
  if (!isBareComparison && !namesExcess && !SPEED_PATTERN.test(text)) return undefined;
  if (LIMIT_PATTERN.test(beforeSecond) || beforeSecond === ' на ') return first - second;
  return LIMIT_PATTERN.test(beforeFirst) ? second - first : undefined;
}

/** Reads the excess over the speed limit from «превышение на 47» or «ехал 110 при 60». */
export function parseSpeedQuery(text: string): SpeedQuery | undefined {
  if (OTHER_QUANTITY_PATTERN.test(text)) return undefined;

  // A dotted number is a citation, and «2 раз» is not a speed.
  const speeds = (text.replace(/\d ?раз/, '').match(/\d+(?:[.,]\d+)*/g) ?? []).filter((number) =>
    /^\d{1,3}$/.test(number),
  );
  const excessKmh = getExcessKmh(text, speeds.map(Number));
  const isRepeated = REPEAT_PATTERN.test(text) || /2 ?раз/.test(text);
  if (excessKmh !== undefined) return excessKmh > 0 ? { excessKmh, isRepeated } : undefined;
  return speeds.length === 1 && MEASURED_SPEED_PATTERN.test(text) ? { isRepeated } : undefined;
}
