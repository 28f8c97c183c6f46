import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { formatIsoDate } from '../utils/dates';

const CHECK_INTERVAL_MS = 60_000;

/** Today's date in the device's time zone. It follows midnight, also when the app slept through it. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => formatIsoDate(clock.getNow()));

  useEffect(() => {
    const updateToday = () => setToday(formatIsoDate(clock.getNow()));
    const subscription = AppState.addEventListener('change', updateToday);
    const intervalId = setInterval(updateToday, CHECK_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(intervalId);
    };
  }, [clock]);

  return today;
}
