import {useEffect, useMemo, useRef} from 'react';
import type {
  SwipeableMethods,
  SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

const DELETE_DISTANCE_DP = 110;

interface SwipeToDelete {
  swipeableProps: SwipeableProps;
  /** The release of a swipe must not count as a tap on the card. */
  isSwiping: () => boolean;
}

/** The list reuses a card for other plays. The props keep their identity, so its gestures are built once. */
export function useSwipeToDelete(
  playId: string,
  onDelete: () => void,
): SwipeToDelete {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const latestOnDelete = useRef(onDelete);

  useEffect(() => {
    latestOnDelete.current = onDelete;
  });

  useEffect(() => {
    if (isSwiping.current) {
      isSwiping.current = false;
      swipeableRef.current?.reset();
    }
  }, [playId]);

  return useMemo(
    () => ({
      swipeableProps: {
        ref: swipeableRef,
        rightThreshold: DELETE_DISTANCE_DP,
        onSwipeableOpenStartDrag: () => (isSwiping.current = true),
        onSwipeableClose: () => (isSwiping.current = false),
        onSwipeableWillOpen: () => latestOnDelete.current(),
      },
      isSwiping: () => isSwiping.current,
    }),
    [],
  );
}
