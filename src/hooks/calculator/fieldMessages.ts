import { MAX_AMOUNT_RUBLES, MIN_AMOUNT_RUBLES, type AmountError } from '../../domain/fines/parseAmount';
import type { DateError } from '../../domain/fines/validateFineDates';
import { formatRubles } from '../../utils/formatNumbers';

export const AMOUNT_ERROR_MESSAGES: Record<AmountError, string> = {
  empty: 'Введите сумму штрафа',
  notNumber: 'Введите сумму только цифрами',
  notInteger: 'Введите целое число рублей, без копеек',
  ambiguousSeparator: 'Уберите точку или запятую: неясно, тысячи это или копейки',
  tooSmall: `Сумма не может быть меньше ${formatRubles(MIN_AMOUNT_RUBLES)}`,
  tooLarge: `Сумма не может быть больше ${formatRubles(MAX_AMOUNT_RUBLES)}`,
};

export const DATE_ERROR_MESSAGES: Record<DateError, string> = {
  inFuture: 'Дата не может быть в будущем',
  beforeDecision: 'Копию нельзя получить раньше постановления',
  afterDecision: 'Нарушение не может быть позже постановления',
};
