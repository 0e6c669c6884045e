import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import type {Narration} from 'data/narration/narrationSchema';
import {translate} from 'i18n';
import {useStyles} from '../styles';
import type {NarrationViewModel} from '../useNarrationViewModel';
import {PairedButton} from './PairedButton';
import {TimeReadout} from './TimeReadout';
import {useElapsedTime} from './useElapsedTime';

interface ReviewControlsProps {
  viewModel: NarrationViewModel;
  take: Narration;
}

export function ReviewControls({
  viewModel,
  take,
}: ReviewControlsProps): ReactElement {
  const styles = useStyles();
  const {isListening, schedule} = viewModel;
  const elapsedMs = useElapsedTime(viewModel.startedAtMs);
  return (
    <>
      <View style={[styles.row, styles.fill]}>
        <IconButton
          icon={isListening ? 'stop' : 'play'}
          iconSize={30}
          color="onSelection"
          label={translate(
            isListening ? 'narration.stopListening' : 'narration.listen',
          )}
          onPress={() => viewModel.toggleListening(take)}
          style={styles.listenButton}
        />
        <TimeReadout
          title={translate('narration.take')}
          hint={translate('narration.hints.review')}
          elapsedMs={elapsedMs}
          totalMs={schedule.durationMs}
        />
      </View>
      <View style={styles.wrappingRow}>
        <PairedButton
          variant="tonal"
          label={translate('narration.reRecord')}
          onPress={() => viewModel.setIsReviewing(false)}
        />
        <PairedButton
          icon="check"
          label={translate('narration.accept')}
          onPress={() => viewModel.accept(take)}
        />
      </View>
    </>
  );
}
