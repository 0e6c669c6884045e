import type {ReactElement} from 'react';
import {OptionCard} from 'components/OptionCard';
import {Sheet} from 'components/Sheet';
import type {PlaySummary} from 'data/plays';
import {translate} from 'i18n';
import {usePlayActions} from './usePlayActions';

interface PlayActionsSheetProps {
  summary: PlaySummary;
  onClose: () => void;
}

export function PlayActionsSheet({
  summary,
  onClose,
}: PlayActionsSheetProps): ReactElement {
  const {deleteWithUndo, duplicate} = usePlayActions(summary);
  return (
    <Sheet title={summary.title} onClose={onClose}>
      <OptionCard
        icon="content-copy"
        label={translate('playbook.actions.duplicate')}
        description={translate('playbook.actions.duplicateDescription')}
        onPress={() => {
          onClose();
          void duplicate();
        }}
      />
      <OptionCard
        icon="trash-can-outline"
        label={translate('common.delete')}
        description={translate('playbook.actions.deleteDescription')}
        onPress={() => {
          onClose();
          deleteWithUndo();
        }}
      />
    </Sheet>
  );
}
