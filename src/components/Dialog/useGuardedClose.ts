import {useConfirmDiscard} from './useConfirm';

/** Returns a function that closes a sheet, asking first while it has unsaved input. */
export function useGuardedClose(
  isDirty: boolean,
  onClose: () => void,
): () => void {
  const confirmDiscard = useConfirmDiscard();
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return () => void close();
}
