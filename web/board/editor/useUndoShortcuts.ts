import {useEffect} from 'react';
import type {PlayHistory} from 'scenes/board/usePlayHistory';

/** Ctrl+Z and Ctrl+Shift+Z, or the same with ⌘. They are ignored in a text field and under a dialog. */
export function useUndoShortcuts({undo, redo}: PlayHistory): void {
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent) => {
      const isShortcut =
        (event.ctrlKey || event.metaKey) && event.key.toLowerCase() === 'z';
      if (
        isShortcut &&
        !document.querySelector('input:focus, textarea:focus, [aria-modal]')
      ) {
        event.preventDefault();
        (event.shiftKey ? redo : undo)();
      }
    };
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [undo, redo]);
}
