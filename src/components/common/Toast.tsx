import { Snackbar } from 'react-native-paper';

import { CARD_RADIUS } from '../../styles/tokens';
import { AppText } from './AppText';

const DURATION_MS = 3500;
/** Clears the tab bar and a screen's bottom button. */
const BOTTOM_OFFSET = 76;

export function Toast({ message, onDismiss }: { message: string; onDismiss: () => void }) {
  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: BOTTOM_OFFSET }}
      style={{ borderRadius: CARD_RADIUS }}
    >
      <AppText size="label" tone="inverse">
        {message}
      </AppText>
    </Snackbar>
  );
}
