import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {SpeedControl} from 'scenes/share/SpeedControl';
import {useStyles} from '../styles';
import type {NarrationViewModel} from '../useNarrationViewModel';
import {PairedButton} from './PairedButton';

export function ReadyControls({
  viewModel,
}: {
  viewModel: NarrationViewModel;
}): ReactElement {
  const styles = useStyles();
  const isBusy = viewModel.recorderState.status === 'requestingPermission';
  return (
    <>
      <SpeedControl
        playDurationMs={viewModel.schedule.playDurationMs}
        speed={viewModel.speed}
        disabled={isBusy}
        onChange={viewModel.setSpeed}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {translate('narration.instructions')}
      </Text>
      <View style={styles.wrappingRow}>
        {viewModel.hasTake && (
          <PairedButton
            variant="tonal"
            label={translate('narration.lastTake')}
            disabled={isBusy}
            onPress={() => viewModel.setIsReviewing(true)}
          />
        )}
        <PairedButton
          icon="microphone"
          label={translate('narration.record')}
          isBusy={isBusy}
          onPress={() => void viewModel.record()}
        />
      </View>
    </>
  );
}

export function CountdownControls({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.message}>
        <Text variant="heading">{translate('narration.getReady')}</Text>
        <Text variant="caption" color="textSecondary">
          {translate('narration.instructions')}
        </Text>
      </View>
      <Button
        variant="tonal"
        label={translate('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
