import {useState} from 'react';
import {useGuardedClose} from 'components/Dialog/useGuardedClose';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {MAX_SHARE_NAME_LENGTH} from 'data/settings/settingsSchema';
import {selectShareName, settingsChanged} from 'data/settings/settingsSlice';
import {countCodePoints, normalizeTextLine} from 'domain/text';
import {translate} from 'i18n';

interface ShareNameViewModel {
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  save: () => void;
  dismiss: () => void;
}

export function useShareNameViewModel(onClose: () => void): ShareNameViewModel {
  const dispatch = useAppDispatch();
  const savedName = useAppSelector(selectShareName);
  const [text, setText] = useState(savedName ?? '');
  const name = normalizeTextLine(text, Infinity) || null;
  const isTooLong = countCodePoints(name ?? '') > MAX_SHARE_NAME_LENGTH;

  return {
    text,
    setText,
    error: isTooLong
      ? translate('settings.shareName.tooLong', {
          maxLength: MAX_SHARE_NAME_LENGTH,
        })
      : undefined,
    save() {
      if (!isTooLong) {
        dispatch(settingsChanged({shareName: name}));
        onClose();
      }
    },
    dismiss: useGuardedClose(name !== savedName, onClose),
  };
}
