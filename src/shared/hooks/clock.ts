import {startOfHour} from 'date-fns/startOfHour';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {today} from '../utils';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

const getHourTimestamp = () => startOfHour(Date.now()).getTime();

/** The start of the current local hour. Re-renders the caller when the hour or the date changes. */
export function useCurrentHour(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getHourTimestamp));
}

/** The device's `YYYY-MM-DD` date. Re-renders the caller when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, today);
}
