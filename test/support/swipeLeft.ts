import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers, flushUpdates } from './actions';

const ROW_WIDTH = 400;
const SPRING_DURATION_MS = 1000;

/** Drags the swipeable row with `testId` by `distance` points and releases it. */
export async function swipeLeft(testId: string, distance = 200): Promise<void> {
  const [panDetector] = within(screen.getByTestId(testId)).UNSAFE_getAllByType(GestureDetector);
  const row = panDetector!.find(({ props }) => props.onLayout !== undefined);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });

  await act(async () =>
    fireGestureHandler(panDetector!.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance / 2 },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
  await advanceTimers(SPRING_DURATION_MS);
  await flushUpdates();
}
