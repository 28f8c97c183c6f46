import { useState } from 'react';

import { useCatalog } from '../../contexts/CatalogContext';
import { useDatePicker } from '../../contexts/DatePickerContext';
import { getApplicableCircumstances } from '../../domain/fines/getApplicableCircumstances';
import { narrowPart } from '../../domain/fines/narrowPart';
import { parseAmount } from '../../domain/fines/parseAmount';
import { getLowestFine, isFineCameraOnly } from '../../domain/fines/sanctions';
import type { StackParamList } from '../../types/navigation';
import { formatNumericDate } from '../../utils/dates';
import { formatInteger, formatRubles } from '../../utils/formatNumbers';
import { useContentLinks } from '../useContentLinks';
import { useCopyText } from '../useCopyText';
import { useToday } from '../useToday';
import { describeCalculation } from './describeCalculation';
import { describeLateDecision, describeLimitation } from './describeLimitation';
import { AMOUNT_ERROR_MESSAGES } from './fieldMessages';
import { formatCalculation } from './formatCalculation';
import { useCalculatorDates } from './useCalculatorDates';
import { usePartPicker } from './usePartPicker';

export function useCalculator(params: StackParamList['Calculator']) {
  const catalog = useCatalog();
  const { rulesetParams } = catalog.content.meta;
  const links = useContentLinks();
  const copyText = useCopyText();
  const today = useToday();

  const [partId, setPartId] = useState(params?.partId);
  /** Undefined until the user types: the field then holds the part's lowest fine. */
  const [typedAmount, setTypedAmount] = useState<string>();
  /** Undefined until the user sets the switch: it then follows the part. */
  const [chosenIsCameraRecorded, setIsCameraRecorded] = useState<boolean>();
  const [isForeignVehicle, setIsForeignVehicle] = useState(false);
  const dateFields = useCalculatorDates(today);
  const { dates } = dateFields;

  const { article, part } = (partId && catalog.getPart(partId)) || {};
  const partEntry = part && links.getEntry(part.id);
  const circumstances = getApplicableCircumstances(article);
  const isCameraImplied =
    params && partId === params.partId ? params.isCameraRecorded : isFineCameraOnly(part?.sanctions ?? []);
  const isCameraRecorded = circumstances.camera && (chosenIsCameraRecorded ?? isCameraImplied);
  const lowestFine = part && getLowestFine(part.sanctions);
  const amountText = typedAmount ?? (lowestFine === undefined ? undefined : formatInteger(lowestFine));
  const amount = amountText === undefined ? undefined : parseAmount(amountText);

  const input = dateFields.isValid &&
    amount?.rubles !== undefined && {
      ...dates,
      amountRubles: amount.rubles,
      isDiscountExcluded: part?.discountExcluded,
      isCameraRecorded,
      isForeignVehicle: circumstances.foreignVehicle && isForeignVehicle,
    };
  const view = input ? describeCalculation(input, rulesetParams, today) : undefined;
  const limitation =
    part && dates.offenceDate && !dateFields.errors.offenceDate
      ? describeLimitation(
          dates.offenceDate,
          narrowPart(part, isCameraRecorded ? 'camera' : undefined, rulesetParams).limitation,
        )
      : [];
  const warnings = [describeLateDecision(dates.decisionDate, limitation), part?.exemption].filter(
    (warning) => warning !== undefined,
  );

  function copyResult() {
    if (!input || !view) return;
    const inputLines = [
      `Штраф ${formatRubles(input.amountRubles)}${partEntry ? ` по ${partEntry.citation}` : ''}`,
      `Постановление от ${formatNumericDate(dates.decisionDate)}, копия получена ${formatNumericDate(dates.receiptDate)}`,
    ];
    copyText(formatCalculation([...inputLines, ...warnings], view, limitation));
  }

  return {
    amountField: {
      value: amountText ?? '',
      error: amount?.error && AMOUNT_ERROR_MESSAGES[amount.error],
      onChangeText: setTypedAmount,
    },
    part,
    partEntry,
    partPicker: usePartPicker(setPartId),
    clearPart: () => setPartId(undefined),
    dateFields,
    DatePicker: useDatePicker(),
    cameraSwitch: circumstances.camera && { value: isCameraRecorded, onChange: setIsCameraRecorded },
    foreignVehicleSwitch: circumstances.foreignVehicle && {
      value: isForeignVehicle,
      onChange: setIsForeignVehicle,
    },
    view,
    limitation,
    warnings,
    today,
    links,
    copyResult,
  };
}
