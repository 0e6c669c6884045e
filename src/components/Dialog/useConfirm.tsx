import {useCallback} from 'react';
import {Button} from 'components/Button';
import {useOpenOverlay} from 'components/Overlay';
import {translate} from 'i18n';
import {Dialog} from '.';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return useCallback(
    ({title, message, confirmLabel, cancelLabel, isDestructive}) =>
      new Promise(resolve => {
        openOverlay(close => {
          const answer = (isConfirmed: boolean): void => {
            close();
            resolve(isConfirmed);
          };
          return (
            <Dialog
              title={title}
              message={message}
              onClose={() => answer(false)}>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="secondary"
                label={cancelLabel ?? translate('common.cancel')}
                onPress={() => answer(false)}
              />
            </Dialog>
          );
        });
      }),
    [openOverlay],
  );
}

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: translate('common.discard.title'),
        message: translate('common.discard.message'),
        confirmLabel: translate('common.discard.confirm'),
        cancelLabel: translate('common.discard.cancel'),
        isDestructive: true,
      }),
    [confirm],
  );
}
