import type {ReactElement} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import {OptionCard} from 'components/OptionCard';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {SportPicker} from 'components/SportPicker';
import {PLAY_FORMATS} from 'domain/play/types';
import {translate} from 'i18n';
import {useNewPlayViewModel} from './useNewPlayViewModel';

function NewPlaySheet({onClose}: {onClose: () => void}): ReactElement {
  const viewModel = useNewPlayViewModel(onClose);
  const formatOptions = PLAY_FORMATS.map(format => ({
    value: format,
    label: translate(`common.format.${format}`),
    disabled: format === 'singles' && viewModel.isDoublesOnly,
  }));
  return (
    <Sheet title={translate('playbook.newPlay')} onClose={onClose}>
      <SportPicker value={viewModel.sport} onChange={viewModel.setSport} />
      <SegmentedControl
        label={translate('playbook.start.format')}
        options={formatOptions}
        value={viewModel.format}
        onChange={viewModel.setFormat}
      />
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
