import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeClock } from '../fakes/FakeClock';
import { DATE_PICKER_LABEL } from '../fakes/FakeDatePicker';

type Name = string | RegExp;

const FRAME_MS = 17;

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises and the renders that they cause, then one frame, which ends a screen transition. */
export async function flushUpdates(): Promise<void> {
  await advanceTimers(0);
  await advanceTimers(FRAME_MS);
}

/** Lets time pass with the app in the foreground: both the clock and the timers move. */
export async function waitSeconds(clock: FakeClock, seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    clock.advanceSeconds(1);
    await advanceTimers(1000);
  }
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

/** Presses the only control with this role and name. */
export function pressControl(role: string, name: Name): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function pressFirstButton(name: Name): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name })[0]!);
}

/** Both presses arrive before any promise resolves. */
export async function pressTwice(role: string, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  fireEvent.press(control);
  fireEvent.press(control);
  await flushUpdates();
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export function goBack(): Promise<void> {
  return pressButton('Назад');
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Types into the search or filter field of the current screen. */
export async function typeQuery(query: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

export async function pickDate(fieldLabel: string, isoDate: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await typeText(DATE_PICKER_LABEL, isoDate);
}
