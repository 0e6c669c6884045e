import type {ReactElement} from 'react';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';

interface SharePlaySheetProps {
  /** The play must be open. */
  playId: string;
  onClose: () => void;
}

export function SharePlaySheet({onClose}: SharePlaySheetProps): ReactElement {
  return (
    <Sheet title={translate('share.title')} onClose={onClose}>
      {null}
    </Sheet>
  );
}
