import { fireEvent, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { flushUpdates, pressElement } from './actions';
import { findAncestor, findVisibleElements, getVisibleText, normalizeSpaces } from './queries';

/** The height of every row, from the layout mock in setup.ts. */
const ROW_HEIGHT = 100;
const WINDOW_SIZE = { width: 400, height: 900 };

/** The mounted cells of the visible FlashList in display order, which recycling makes differ from tree order. */
export function listRows(): ReactTestInstance[] {
  return findVisibleElements(({ props }) => typeof props.index === 'number').sort(
    (left, right) => left.props.index - right.props.index,
  );
}

export function listRowTexts(): string[] {
  return listRows().map((row) => getVisibleText(row));
}

export function pressRow(row: ReactTestInstance): Promise<void> {
  return pressElement(within(row).getAllByRole('button')[0]!);
}

export async function scrollToRow(rowIndex: number): Promise<void> {
  const scrollView = findAncestor(listRows()[0]!, ({ type }) => String(type) === 'RCTScrollView')!;
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: WINDOW_SIZE.width, height: Number.MAX_SAFE_INTEGER },
      layoutMeasurement: WINDOW_SIZE,
    },
  });
  await flushUpdates();
}

/** Scrolls down until a mounted row contains `text`. */
export async function scrollToText(text: string): Promise<ReactTestInstance> {
  let lastRowIndex = -1;
  for (;;) {
    const rows = listRows();
    const row = rows.find((candidate) => getVisibleText(candidate).includes(normalizeSpaces(text)));
    if (row) return row;

    const nextRowIndex = rows.at(-1)?.props.index ?? -1;
    if (nextRowIndex <= lastRowIndex) throw new Error(`no row contains text "${text}"`);
    lastRowIndex = nextRowIndex;
    await scrollToRow(lastRowIndex);
  }
}

export async function openRow(text: string): Promise<void> {
  await pressRow(await scrollToText(text));
}
