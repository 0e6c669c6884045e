import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import type {TextEntry} from './textEntry';
import {TextEntryBar} from './TextEntryBar';

export interface TextEntryController {
  entry: TextEntry | null;
  /** The open bar's top edge in window coordinates. */
  barTop: number | null;
  openEntry: (entry: TextEntry) => void;
}

export function useTextEntry(
  onDone: (entry: TextEntry) => void,
): TextEntryController {
  const openOverlay = useOpenOverlay();
  const [entry, setEntry] = useState<TextEntry | null>(null);
  const [barTop, setBarTop] = useState<number | null>(null);
  // An overlay keeps its first props, and must edit the play as it is when the bar closes.
  const latestOnDone = useRef(onDone);
  useLayoutEffect(() => {
    latestOnDone.current = onDone;
  });

  const openEntry = useCallback(
    (initialEntry: TextEntry) => {
      let isOpen = true;
      setEntry(initialEntry);
      openOverlay(close => (
        <TextEntryBar
          entry={initialEntry}
          onChangeText={text =>
            setEntry(current => current && {...current, text})
          }
          onMove={setBarTop}
          onDone={text => {
            // The bar stays mounted, and can be submitted again, while its overlay closes.
            if (isOpen) {
              isOpen = false;
              close();
              setEntry(null);
              latestOnDone.current({...initialEntry, text});
            }
          }}
        />
      ));
    },
    [openOverlay],
  );

  return {entry, barTop: entry && barTop, openEntry};
}
