import type {PlayHistory} from 'scenes/board/usePlayHistory';
import {useKeyDown} from '../useKeyDown';

/** Ctrl+Z and Ctrl+Shift+Z, or the same with ⌘. They are ignored in a text field and under a dialog. */
export function useUndoShortcuts({undo, redo}: PlayHistory): void {
  useKeyDown(event => {
    const isShortcut =
      (event.ctrlKey || event.metaKey) && event.key.toLowerCase() === 'z';
    if (
      isShortcut &&
      !document.querySelector('input:focus, textarea:focus, [aria-modal]')
    ) {
      event.preventDefault();
      (event.shiftKey ? redo : undo)();
    }
  });
}
