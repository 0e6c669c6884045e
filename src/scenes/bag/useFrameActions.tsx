import {useMemo} from 'react';
import type {Frame, FrameRecord} from 'domain/bag/schema';
import {useOpenOverlay} from 'components/Overlay';
import {RestringSheet} from 'scenes/restring';
import {useLedgerActions} from './useLedgerActions';

/** The two actions that both a frame's card and its screen offer. */
export interface FrameActions {
  openRestring: (record: FrameRecord) => void;
  flagFrame: (frame: Frame) => void;
}

export function useFrameActions(): FrameActions {
  const openOverlay = useOpenOverlay();
  const {flagFrame} = useLedgerActions();
  return useMemo(
    () => ({
      openRestring: record =>
        openOverlay(close => <RestringSheet record={record} onClose={close} />),
      flagFrame,
    }),
    [flagFrame, openOverlay],
  );
}
