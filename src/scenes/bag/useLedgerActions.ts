import {useMemo} from 'react';
import {getToday} from 'domain/bag/calendarDay';
import {
  correctStringing,
  deleteStringing,
  flagBroken,
  type Correction,
} from 'domain/bag/ledgerEdits';
import type {Feel, Frame, Stringing, StringJob} from 'domain/bag/schema';
import {useShowToast} from 'components/Toast';
import {
  editLedger,
  logRestring,
  undoLedgerChange,
  type LedgerChange,
} from 'data/bag';
import {useAppDispatch} from 'data/hooks';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';

interface LedgerActions {
  flagFrame: (frame: Frame) => void;
  saveRestring: (frameId: string, job: StringJob, endFeel: Feel | null) => void;
  correctEntry: (stringing: Stringing, correction: Correction) => void;
  deleteEntry: (stringing: Stringing) => void;
}

/** Each action applies at once and offers Undo in a toast. */
export function useLedgerActions(): LedgerActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {haptics} = useServices();

  return useMemo(() => {
    const offerUndo = (change: LedgerChange | null, message: string): void => {
      if (change === null) {
        return;
      }
      haptics.trigger('success');
      showToast({
        message,
        action: {
          label: translate('common.undo'),
          onPress: () => dispatch(undoLedgerChange(change)),
        },
      });
    };
    return {
      flagFrame: ({id, name}) => {
        const change = dispatch(
          editLedger(id, ledger => flagBroken(ledger, getToday())),
        );
        offerUndo(change, translate('bag.toast.flagged', {name}));
      },
      saveRestring: (frameId, job, endFeel) => {
        const change = dispatch(logRestring(frameId, job, endFeel));
        offerUndo(change, translate('bag.toast.restrung'));
      },
      correctEntry: ({id, frameId}, correction) => {
        const change = dispatch(
          editLedger(frameId, ledger =>
            correctStringing(ledger, id, correction),
          ),
        );
        offerUndo(change, translate('bag.toast.corrected'));
      },
      deleteEntry: ({id, frameId}) => {
        const change = dispatch(
          editLedger(frameId, ledger => deleteStringing(ledger, id)),
        );
        offerUndo(change, translate('bag.toast.entryDeleted'));
      },
    };
  }, [dispatch, haptics, showToast]);
}
