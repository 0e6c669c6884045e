import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {getPlayProgress} from 'data/narration/pauses';
import {MAX_VIDEO_DURATION_MS} from 'drawing/export/schedule';
import {translate} from 'i18n';
import {useStyles} from '../styles';
import type {NarrationViewModel} from '../useNarrationViewModel';
import {PairedButton} from './PairedButton';
import {TimeReadout} from './TimeReadout';
import {useElapsedTime} from './useElapsedTime';

export function RecordingControls({
  viewModel,
}: {
  viewModel: NarrationViewModel;
}): ReactElement {
  const styles = useStyles();
  const elapsedMs = useElapsedTime(viewModel.startedAtMs);
  const progress = getPlayProgress(viewModel.schedule, elapsedMs);
  const isPaused = progress === 'paused';
  const canToggle = isPaused || progress === 'running';
  return (
    <>
      <TimeReadout
        symbol={<Icon name="record-circle" color="danger" />}
        title={translate('narration.recording')}
        hint={translate(`narration.hints.${progress}`)}
        elapsedMs={elapsedMs}
        totalMs={MAX_VIDEO_DURATION_MS}
      />
      <View style={styles.wrappingRow}>
        <PairedButton
          variant={canToggle ? 'primary' : 'tonal'}
          icon={isPaused ? 'play' : 'pause'}
          label={translate(isPaused ? 'narration.resume' : 'narration.pause')}
          disabled={!canToggle}
          onPress={viewModel.togglePlayPause}
        />
        <PairedButton
          variant={canToggle ? 'tonal' : 'primary'}
          icon="stop"
          label={translate('narration.finish')}
          onPress={viewModel.stopRecording}
        />
      </View>
    </>
  );
}
