import {useEffect} from 'react';

/** Calls `handleKeyDown` for every key pressed on the page while the component is mounted. */
export function useKeyDown(
  handleKeyDown: (event: KeyboardEvent) => void,
): void {
  useEffect(() => {
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [handleKeyDown]);
}
