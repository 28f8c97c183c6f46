import { Platform } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { Option } from '../../components/common/ChipBar';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { RowCard } from '../../components/common/RowCard';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useSettingsForm } from '../../hooks/useSettingsForm';
import type { TextSize, ThemeSetting } from '../../types/userData';
import { formatLongDate } from '../../utils/dates';

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'system', label: 'Системная' },
  { value: 'light', label: 'Светлая' },
  { value: 'dark', label: 'Тёмная' },
];
const TEXT_SIZE_OPTIONS: Option<TextSize>[] = [
  { value: 'small', label: '90 %' },
  { value: 'medium', label: '100 %' },
  { value: 'large', label: '120 %' },
  { value: 'extraLarge', label: '135 %' },
];

export function SettingsScreen() {
  const { settings, changeSettings, meta, unavailableMessage, ...form } = useSettingsForm();
  const officialTextsNote = meta.hasOfficialTexts
    ? 'Текст закона помечен словами «Официальный текст».'
    : 'Официальных текстов в этой сборке нет: они открываются по ссылке.';

  return (
    <Screen title="Настройки">
      <ScrollPage>
        <Section title="Тема">
          <SegmentedControl
            label="Тема"
            options={THEME_OPTIONS}
            selectedValue={settings.theme}
            onSelect={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Section title="Размер текста">
          <SegmentedControl
            label="Размер текста"
            options={TEXT_SIZE_OPTIONS}
            selectedValue={settings.textSize}
            onSelect={(textSize) => changeSettings({ textSize })}
          />
          <Card>
            <AppText size="reading">Так выглядит текст статей, пунктов и памяток.</AppText>
          </Card>
        </Section>
        <Section title="База">
          <RowCard
            icon="bookshelf"
            title="Источники и редакции"
            subtitle={`Версия ${meta.version} от ${formatLongDate(meta.publishedAt)}`}
            onPress={form.openSources}
          />
          <Notice
            text={`Изложения, памятки и вопросы — не официальный текст: их написала языковая модель, юрист их не проверял. ${officialTextsNote} «Постовой» — не приложение МВД.`}
          />
        </Section>
        <Section title="Мои данные">
          <AppText size="label" tone="secondary">
            Избранное, проверки и результаты тестов хранятся на этом телефоне: приложение их никуда не
            отправляет.
            {Platform.OS === 'ios' && ' Они входят в резервную копию iPhone, если она включена.'}
          </AppText>
          {unavailableMessage && <Notice tone="error" text={unavailableMessage} />}
          <AppButton
            variant="danger"
            icon="trash-can-outline"
            label="Удалить мои данные"
            onPress={() => form.setIsClearDialogOpen(true)}
          />
        </Section>
      </ScrollPage>
      <ConfirmDialog
        isVisible={form.isClearDialogOpen}
        title="Удалить мои данные?"
        message="Избранное, проверки, результаты тестов и недавние разделы будут удалены, настройки — сброшены. Вернуть их нельзя."
        confirmLabel="Удалить"
        onConfirm={form.clearUserData}
        onCancel={() => form.setIsClearDialogOpen(false)}
      />
    </Screen>
  );
}
