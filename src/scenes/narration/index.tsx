import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectOpenPlay} from 'data/plays';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/navigation/routes';
import {spacing, useWindowSizeClass} from 'theme';
import {ControlPanel} from './ControlPanel';
import {ProblemNotice} from './ProblemNotice';
import {Stage} from './Stage';
import {useStyles} from './styles';
import {useNarrationViewModel} from './useNarrationViewModel';

function NarrationRecorder({play}: {play: Play}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWindowSizeClass() === 'expanded';
  const viewModel = useNarrationViewModel(play);
  const {recorderState, problem} = viewModel;
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isWide && styles.wideContent,
        {paddingBottom: insets.bottom + spacing.md},
      ]}>
      <Stage
        play={play}
        schedule={viewModel.schedule}
        startedAtMs={viewModel.startedAtMs}
        countdownSeconds={
          recorderState.status === 'countdown'
            ? recorderState.remainingSeconds
            : null
        }
      />
      <View style={[styles.controls, isWide && styles.sideControls]}>
        {problem && <ProblemNotice problem={problem} />}
        <ControlPanel viewModel={viewModel} />
      </View>
    </ScrollView>
  );
}

export function NarrationScene({
  navigation,
  route,
}: SceneProps<'Narration'>): ReactElement {
  const play = useAppSelector(state =>
    selectOpenPlay(state, route.params.playId),
  );
  return (
    <Screen>
      <ScreenHeader
        title={translate('narration.title')}
        subtitle={play?.title}
        onBack={() => navigation.goBack()}
      />
      {play && <NarrationRecorder play={play} />}
    </Screen>
  );
}
