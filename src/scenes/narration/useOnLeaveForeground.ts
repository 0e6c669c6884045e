import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** The audio library does not report interruptions, so leaving the foreground stands for one. */
export function useOnLeaveForeground(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, []);
}
