import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 100;

/** Returns the time since the epoch time `startedAtMs`, or 0 while that is null. */
export function useElapsedTime(startedAtMs: number | null): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    if (startedAtMs === null) {
      return undefined;
    }
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return startedAtMs === null ? 0 : Date.now() - startedAtMs;
}
