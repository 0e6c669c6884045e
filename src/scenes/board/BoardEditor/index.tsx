import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PlaybackBar} from 'components/PlaybackBar';
import {getCourtColors} from 'drawing/colors';
import type {Size} from 'drawing/viewport';
import type {HapticKind} from 'services/Haptics';
import {useTheme, useWindowSizeClass} from 'theme';
import type {BoardAction} from '../boardAction';
import {Inspector} from '../Inspector';
import type {PlayMenuAction} from '../PlayMenu';
import type {PlayHistory} from '../usePlayHistory';
import {BoardHeader} from './BoardHeader';
import {Stage} from './Stage';
import {SIDE_COLUMN_WIDTH_DP, useStyles} from './styles';
import {useBoardEditorViewModel} from './useBoardEditorViewModel';
import {useExpiringHint, useHints, type HintStore} from './useHints';
import {useLayoutSize} from './useLayoutSize';
import {usePlayActions} from './usePlayActions';

/** In a narrower header, a fourth button would leave no room for the title. */
const MIN_HEADER_PLAY_WIDTH_DP = 360;

/** A phone on its side, where a header above and a bar below would leave no court. */
function isShortAndWide({width, height}: Size): boolean {
  return height < 440 && width >= SIDE_COLUMN_WIDTH_DP + 250;
}

interface BoardEditorProps {
  history: PlayHistory;
  /** Playback pauses when this turns false. */
  isFocused?: boolean;
  onBack?: () => void;
  triggerHaptic?: (kind: HapticKind) => void;
  hints?: HintStore;
  /** Trailing header controls, in the `onDark` colours. */
  headerActions?: ReactNode;
  menuActions?: PlayMenuAction[];
  /** The first buttons of the left rail, which tablets have. */
  railActions?: BoardAction[];
}

/** The whole editor. It knows nothing of navigation, services or storage, so the web board reuses it. */
export function BoardEditor({
  history,
  isFocused = true,
  onBack,
  triggerHaptic,
  hints,
  headerActions,
  menuActions = [],
  railActions = [],
}: BoardEditorProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowSizeClass() === 'compact';
  const [editorSize, handleEditorLayout] = useLayoutSize();
  const [stageSize, handleStageLayout] = useLayoutSize();
  const {findHint, completeHint} = useHints(history.play, hints);
  const {mirrorAction, openMenu} = usePlayActions(history, menuActions);
  const viewModel = useBoardEditorViewModel({
    history,
    isFocused,
    triggerHaptic,
    onEdit: completeHint,
  });
  const {play, playback, focus, tool, textEntry} = viewModel;
  const {surround} = getCourtColors(play.sport, useTheme().name);
  const hasSideColumn = editorSize !== null && isShortAndWide(editorSize);
  const barWidth = hasSideColumn
    ? SIDE_COLUMN_WIDTH_DP
    : (editorSize?.width ?? Infinity);
  const inspectedId = textEntry.entry ? null : focus.selectedId;
  const hint = useExpiringHint(
    inspectedId === null ? findHint(play, tool) : undefined,
    play,
  );

  return (
    <View style={[styles.editor, {paddingBottom: insets.bottom}]}>
      <View onLayout={handleEditorLayout} style={styles.fill}>
        <View style={hasSideColumn ? styles.sideHeader : styles.header}>
          <BoardHeader
            history={history}
            onBack={onBack}
            onOpenMenu={() => {
              playback.pause();
              openMenu();
            }}
            onPlay={
              barWidth >= MIN_HEADER_PLAY_WIDTH_DP
                ? viewModel.playFromStart
                : undefined
            }>
            {headerActions}
          </BoardHeader>
        </View>
        <View
          onLayout={handleStageLayout}
          style={[
            styles.stage,
            !isCompact && styles.insetStage,
            hasSideColumn && styles.sideStage,
            {backgroundColor: surround},
          ]}>
          {stageSize && (
            <Stage
              viewModel={viewModel}
              size={stageSize}
              hint={hint}
              railActions={[...railActions, mirrorAction]}
            />
          )}
        </View>
        <View style={hasSideColumn && styles.sideBar}>
          {inspectedId === null ? (
            <PlaybackBar playback={playback} />
          ) : (
            <Inspector
              viewModel={viewModel}
              id={inspectedId}
              width={barWidth}
            />
          )}
        </View>
      </View>
    </View>
  );
}
