import type {ReactElement} from 'react';
import {CourtPicker} from 'components/CourtPicker';
import {OptionCard} from 'components/OptionCard';
import {useOpenOverlay} from 'components/Overlay';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';
import {useNewPlayViewModel} from './useNewPlayViewModel';

function NewPlaySheet({onClose}: {onClose: () => void}): ReactElement {
  const viewModel = useNewPlayViewModel(onClose);
  return (
    <Sheet title={translate('playbook.newPlay')} onClose={onClose}>
      <CourtPicker value={viewModel.court} onChange={viewModel.setCourt} />
      <OptionCard
        icon="gesture-swipe"
        label={translate('playbook.start.blank')}
        description={translate('playbook.start.blankDescription')}
        onPress={() => viewModel.startDraft('play')}
      />
      <OptionCard
        icon="view-grid-outline"
        label={translate('playbook.start.pattern')}
        description={translate('playbook.start.patternDescription')}
        onPress={viewModel.showPatterns}
      />
      <OptionCard
        icon="traffic-cone"
        label={translate('common.drill')}
        description={translate('playbook.start.drillDescription')}
        onPress={() => viewModel.startDraft('drill')}
      />
    </Sheet>
  );
}

export function useOpenNewPlaySheet(): () => void {
  const openOverlay = useOpenOverlay();
  return () => openOverlay(close => <NewPlaySheet onClose={close} />);
}
