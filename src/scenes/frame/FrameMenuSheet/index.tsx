import type {ReactElement} from 'react';
import {OptionCard} from 'components/OptionCard';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';

interface FrameMenuSheetProps {
  frameName: string;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function FrameMenuSheet({
  frameName,
  onDuplicate,
  onDelete,
  onClose,
}: FrameMenuSheetProps): ReactElement {
  return (
    <Sheet title={frameName} onClose={onClose}>
      <OptionCard
        icon="content-copy"
        label={translate('bag.frame.duplicate')}
        description={translate('bag.frame.duplicateDescription')}
        onPress={() => {
          onClose();
          onDuplicate();
        }}
      />
      <OptionCard
        icon="trash-can-outline"
        label={translate('bag.frame.delete')}
        description={translate('bag.frame.deleteDescription')}
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
    </Sheet>
  );
}
