import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getMsUntilTomorrow, getToday} from 'domain/bag/calendarDay';

/** Timers stop in the background, and the time zone can change there, so a return also notifies. */
function subscribeToDayChanges(onChange: () => void): () => void {
  let timer = setTimeout(notify, getMsUntilTomorrow());
  function notify(): void {
    clearTimeout(timer);
    timer = setTimeout(notify, getMsUntilTomorrow());
    onChange();
  }
  const subscription = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local calendar day, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDayChanges, getToday);
}
