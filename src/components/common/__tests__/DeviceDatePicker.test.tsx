/** @jest-environment ./test/timeZoneEnvironment.js */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { flushUpdates, pressButton } from '../../../../test/support/actions';
import { createAppTheme } from '../../../styles/theme';
import { DeviceDatePicker } from '../DeviceDatePicker';

declare function setTimeZone(timeZone: string): void;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDatePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

/** 00:30 on 20 February in Vladivostok. */
const EARLY_MORNING = new Date('2026-02-19T14:30:00Z');
const LOCAL_BOUNDS = {
  value: new Date('2026-02-09T14:00:00Z'),
  maximumDate: new Date('2026-02-28T14:00:00Z'),
};

function Picker() {
  return (
    <PaperProvider theme={createAppTheme(true, 'medium')}>
      <DeviceDatePicker
        title="Постановление"
        value="2026-02-10"
        maximumDate="2026-03-01"
        onSelect={(date) => onSelect(date)}
        onDismiss={onDismiss}
      />
    </PaperProvider>
  );
}

async function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<Picker />);
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers();
  setTimeZone('Asia/Vladivostok');
});

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const getDialogOptions = () => openDialog.mock.calls[0]![0];

  beforeEach(() => renderPicker('android'));

  it('opens the system dialog at the local dates', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'date', ...LOCAL_BOUNDS });
  });

  it('does not reopen the dialog on a later render', () => {
    screen.rerender(<Picker />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('selects the local date', () => {
    getDialogOptions().onValueChange?.({} as never, EARLY_MORNING);

    expect(onSelect.mock.calls).toEqual([['2026-02-20']]);
  });

  it('passes on the dismissal of the dialog', () => {
    getDialogOptions().onDismiss?.();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const changeDate = () => fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, EARLY_MORNING);

  beforeEach(() => renderPicker('ios'));

  it('shows the calendar at the local dates, in the theme of the app', () => {
    expect(screen.getByTestId('date-picker').props).toMatchObject({ themeVariant: 'dark', ...LOCAL_BOUNDS });
  });

  it('selects the local date on «Готово»', async () => {
    changeDate();

    await pressButton('Готово');

    expect(onSelect.mock.calls).toEqual([['2026-02-20']]);
  });

  it('selects nothing when the sheet is closed', async () => {
    changeDate();

    await pressButton('Закрыть');

    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
