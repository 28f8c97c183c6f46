import { calculateFine, type FineCalculation, type FineInput } from '../../domain/fines/calculateFine';
import { getPaymentState, type PaymentState } from '../../domain/fines/getPaymentState';
import type { Deadline } from '../../domain/fines/workingDays';
import type { CalculationView, DateLine, TotalLine } from '../../types/calculator';
import type { RulesetParams } from '../../types/meta';
import { formatDayAndMonth, formatLongDate, formatNumericDate } from '../../utils/dates';
import {
  DAY_FORMS,
  formatCount,
  formatKopecks,
  formatPercent,
  formatRubles,
  selectPluralForm,
} from '../../utils/formatNumbers';

interface Calculation {
  input: FineInput;
  result: FineCalculation;
  state: PaymentState;
  params: RulesetParams;
}

function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'сегодня последний день';
  return `${selectPluralForm(daysLeft, ['остался', 'осталось', 'осталось'])} ${formatCount(daysLeft, DAY_FORMS)}`;
}

function describePayment({ input, result, state }: Calculation): TotalLine | undefined {
  const amount = formatRubles(input.amountRubles);
  if (state.kind === 'overdue' && state.isEnforcementExpired) {
    const detail = `Просрочен с ${formatLongDate(state.sinceDate)}. Взыскать его можно было до ${formatLongDate(result.enforcementEndDate)}`;
    return { tone: 'fine', label: 'Срок исполнения истёк', amount, detail };
  }
  if (state.kind === 'overdue') {
    return {
      tone: 'danger',
      label: 'Штраф просрочен',
      amount,
      detail: `с ${formatLongDate(state.sinceDate)}`,
    };
  }
  if (state.kind === 'discount') return undefined;
  const detail = `до ${formatLongDate(result.paymentDeadline.adjustedDate)} · ${formatDaysLeft(state.daysLeft)}`;
  return { tone: 'fine', label: 'К оплате', amount, detail };
}

function describeDiscount({ result, state, params }: Calculation): TotalLine {
  if (result.discountStatus === 'earlierRules' && params.discountRulesSince) {
    const detail = `До ${formatNumericDate(params.discountRulesSince)} действовали другие правила скидки`;
    return { tone: 'neutral', label: 'Скидка не рассчитана', detail };
  }
  if (result.discountedKopecks === null) return { tone: 'neutral', label: 'Скидка не применяется' };

  const label = `Со скидкой ${formatPercent(params.discountPercent)}`;
  const amount = formatKopecks(result.discountedKopecks);
  const lastDay = formatLongDate(result.discountDeadline.adjustedDate);
  return state.kind === 'discount'
    ? { tone: 'success', label, amount, detail: `до ${lastDay} · ${formatDaysLeft(state.daysLeft)}` }
    : { tone: 'neutral', label, amount, detail: `срок скидки истёк ${lastDay}` };
}

function describeDeadline(label: string, deadline: Deadline, basis: string, refId: string): DateLine {
  const { unadjustedDate, adjustedDate } = deadline;
  if (unadjustedDate === adjustedDate) return { label, date: adjustedDate, basis, refIds: [refId] };
  const shiftReason = `${formatDayAndMonth(unadjustedDate)} — нерабочий день, срок переносится на ${formatDayAndMonth(adjustedDate)}`;
  return { label, date: adjustedDate, basis, shiftReason, refIds: [refId, 'admin:4.8:3.1'] };
}

function listDateLines({ input, result, params }: Calculation): DateLine[] {
  const formatDays = (dayCount: number) => formatCount(dayCount, DAY_FORMS);
  const paymentTerm = `${formatDays(params.paymentDays)} со вступления в силу`;
  const lines = [
    describeDeadline(
      'Обжаловать до',
      result.appealDeadline,
      `${formatDays(params.appealDays)} с получения копии`,
      'admin:30.3:1',
    ),
    {
      label: 'Вступает в силу',
      date: result.effectiveDate,
      basis: input.isForeignVehicle ? 'в день вынесения' : 'если нет жалобы',
      refIds: ['admin:31.1'],
    },
    input.isForeignVehicle
      ? describeDeadline(
          'Оплатить до',
          result.paymentDeadline,
          `до выезда ТС из России, но не позднее чем через ${formatDays(params.paymentDays)}`,
          'admin:32.2:1.2',
        )
      : describeDeadline('Оплатить до', result.paymentDeadline, paymentTerm, 'admin:32.2:1'),
  ];
  if (result.discountStatus === 'available') {
    lines.push(
      describeDeadline(
        'Скидка до',
        result.discountDeadline,
        `${formatDays(params.discountDays)} с вынесения`,
        'admin:32.2:1.3',
      ),
    );
  }
  return lines.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

function listNotes({ input, result, state }: Calculation): string[] {
  const isCopyLate =
    result.discountStatus === 'available' && input.receiptDate > result.discountDeadline.adjustedDate;
  return [
    input.isForeignVehicle && 'Штраф нужно оплатить до выезда ТС из России, даже если срок ещё не истёк.',
    isCopyLate &&
      'Если копия пришла заказным письмом после срока скидки, его восстановят по ходатайству (ч. 1.3 ст. 32.2 КоАП).',
    state.kind === 'overdue' &&
      state.isEnforcementExpired &&
      'Срок исполнения длиннее, если он прерывался или приостанавливался (ст. 31.9 КоАП).',
    result.isOutsideCalendar &&
      'Для этих дат нет производственного календаря: учтены субботы, воскресенья и праздники, а переносы выходных неизвестны.',
    'Даты верны, если постановление не обжаловано и нет отсрочки или рассрочки.',
  ].filter((note) => note !== false && note !== undefined);
}

function describeOtherPenalties({ result, params }: Calculation): string {
  const work = `обязательные работы до ${formatCount(params.nonPaymentWorkHours, ['часа', 'часов', 'часов'])}`;
  return result.isArrestPossible
    ? `или арест до ${params.nonPaymentArrestDays} суток, или ${work}. Первый штраф остаётся.`
    : `или ${work}. За неуплату штрафа с камеры арест не назначают. Первый штраф остаётся.`;
}

/** Calculates the fine and words the result for the screen and the clipboard. */
export function describeCalculation(input: FineInput, params: RulesetParams, today: string): CalculationView {
  const result = calculateFine(input, params);
  const state = getPaymentState(result, today);
  const calculation = { input, result, params, state };
  const isMinimumFine = result.nonPaymentFineRubles > input.amountRubles * params.nonPaymentMultiplier;

  return {
    totals: [describePayment(calculation), describeDiscount(calculation)].filter(
      (line) => line !== undefined,
    ),
    dates: listDateLines(calculation),
    notes: listNotes(calculation),
    nonPayment:
      state.kind === 'overdue' && state.isEnforcementExpired
        ? undefined
        : {
            fine: formatRubles(result.nonPaymentFineRubles),
            fineBasis: isMinimumFine ? 'минимальный размер' : `${params.nonPaymentMultiplier}-кратный размер`,
            otherPenalties: describeOtherPenalties(calculation),
          },
  };
}
