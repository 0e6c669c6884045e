import {useCallback, useMemo} from 'react';
import type {FrameRecord, Stringing} from 'domain/bag/schema';
import {
  getTensionHistory,
  type TensionHistory,
} from 'domain/bag/tensionHistory';
import {useConfirm} from 'components/Dialog/useConfirm';
import {useOpenOverlay} from 'components/Overlay';
import {useShowToast} from 'components/Toast';
import {
  deleteFrame,
  duplicateFrame,
  frameRecordsSaved,
  selectFrameRecords,
} from 'data/bag';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {translate} from 'i18n';
import {useToday} from 'scenes/bag/useToday';
import {useAppNavigation} from 'scenes/navigation/routes';
import {CorrectionSheet} from 'scenes/restring/CorrectionSheet';
import {FrameMenuSheet} from './FrameMenuSheet';

interface FrameViewModel {
  history: TensionHistory | null;
  today: string;
  goBack: () => void;
  editFrame: () => void;
  openMenu: () => void;
  openEntry: (stringing: Stringing) => void;
}

export function useFrameViewModel(record: FrameRecord): FrameViewModel {
  const {frame, stringings} = record;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const confirm = useConfirm();
  const bag = useAppSelector(selectFrameRecords);

  const duplicate = (): void => {
    const copy = dispatch(duplicateFrame(frame));
    navigation.replace('Frame', {frameId: copy.id});
    showToast({message: translate('bag.toast.duplicated', {name: copy.name})});
  };

  const confirmDeletion = (): Promise<boolean> =>
    confirm({
      title: translate('bag.frame.deleteTitle', {name: frame.name}),
      message: translate('bag.frame.deleteMessage', {count: stringings.length}),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });

  const deleteWithUndo = async (): Promise<void> => {
    if (stringings.length > 0 && !(await confirmDeletion())) {
      return;
    }
    navigation.goBack();
    // An import may have added to the ledger since the menu opened.
    const deletedRecord = dispatch(deleteFrame(frame.id)) ?? record;
    showToast({
      message: translate('bag.toast.frameDeleted', {name: frame.name}),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(frameRecordsSaved([deletedRecord])),
      },
    });
  };

  return {
    history: useMemo(() => getTensionHistory(record, bag), [record, bag]),
    today: useToday(),
    goBack: () => navigation.goBack(),
    editFrame: () => navigation.navigate('FrameForm', {frameId: frame.id}),
    openMenu: () =>
      openOverlay(close => (
        <FrameMenuSheet
          frameName={frame.name}
          onDuplicate={duplicate}
          onDelete={() => void deleteWithUndo()}
          onClose={close}
        />
      )),
    openEntry: useCallback(
      stringing =>
        openOverlay(close => (
          <CorrectionSheet
            ledger={stringings}
            stringing={stringing}
            onClose={close}
          />
        )),
      [openOverlay, stringings],
    ),
  };
}
