import { View } from 'react-native';

import { CalculationResult } from '../../components/calculator/CalculationResult';
import { DateTimeline } from '../../components/calculator/DateTimeline';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { PickerField, TextField } from '../../components/common/FormField';
import { Grid } from '../../components/common/Grid';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SectionTitle } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FilteredEntryList } from '../../components/provisions/FilteredEntryList';
import { LinkedText } from '../../components/provisions/LinkedText';
import { useCalculator } from '../../hooks/calculator/useCalculator';
import type { ScreenProps } from '../../types/navigation';
import { formatBadge } from '../../utils/formatBadge';

const MAX_AMOUNT_INPUT_LENGTH = 30;

export function CalculatorScreen({ route, navigation }: ScreenProps<'Calculator'>) {
  const { part, partEntry, partPicker, dateFields, DatePicker, view, limitation, today, links, ...form } =
    useCalculator(route.params);
  const partName = partEntry && formatBadge(partEntry);
  const copyButton = view && (
    <IconButton icon="content-copy" size={22} label="Копировать расчёт" onPress={form.copyResult} />
  );

  return (
    <Screen title="Калькулятор штрафа" onBack={navigation.goBack} actions={copyButton}>
      <ScrollPage>
        <View className="gap-2">
          <Grid maxColumnCount={2} minColumnWidth={144}>
            <TextField
              label="Сумма, ₽"
              keyboardType="number-pad"
              inputAccessoryViewButtonLabel="Готово"
              maxLength={MAX_AMOUNT_INPUT_LENGTH}
              {...form.amountField}
            />
            <PickerField
              label="Статья"
              value={partName}
              placeholder="Не выбрана"
              icon="chevron-down"
              onPress={partPicker.openPicker}
              onClear={form.clearPart}
            />
            <PickerField icon="calendar-blank-outline" {...dateFields.getFieldProps('decisionDate')} />
            <PickerField icon="calendar-blank-outline" {...dateFields.getFieldProps('receiptDate')} />
          </Grid>
          <AppText size="caption" tone="secondary">
            {part?.title ?? 'Выберите статью: скидка действует не для всех нарушений.'}
          </AppText>
          {part?.discountNote && (
            <LinkedText
              text={part.discountNote}
              size="caption"
              tone="secondary"
              links={links}
              contextId={part.id}
            />
          )}
          {form.cameraSwitch && <SwitchRow label="Зафиксировано камерой" {...form.cameraSwitch} />}
          {form.foreignVehicleSwitch && (
            <SwitchRow label="ТС с иностранными номерами" {...form.foreignVehicleSwitch} />
          )}
        </View>
        {form.warnings.map((warning) => (
          <Notice key={warning} tone="warning">
            <LinkedText text={warning} size="label" links={links} />
          </Notice>
        ))}
        {view ? (
          <CalculationResult view={view} today={today} links={links} />
        ) : (
          <Notice text="Укажите сумму и даты из постановления — скидка и сроки появятся здесь." />
        )}
        <Card>
          <SectionTitle title="Срок давности" />
          <PickerField
            icon="calendar-blank-outline"
            placeholder="Не указана"
            onClear={dateFields.clearOffenceDate}
            {...dateFields.getFieldProps('offenceDate')}
          />
          {limitation.length > 0 ? (
            <DateTimeline lines={limitation} today={today} isYearAlwaysShown links={links} />
          ) : (
            <AppText size="label" tone="secondary">
              Укажите статью и дату нарушения, чтобы узнать, до какого дня можно вынести постановление.
            </AppText>
          )}
        </Card>
      </ScrollPage>
      {dateFields.pickerProps && <DatePicker {...dateFields.pickerProps} />}
      {partPicker.isOpen && (
        <BottomSheet title="Статья и часть" isFullHeight onDismiss={partPicker.closePicker}>
          <FilteredEntryList
            filter={partPicker.filter}
            placeholder="Статья или нарушение"
            links={{ ...links, openContent: partPicker.selectPart }}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}
