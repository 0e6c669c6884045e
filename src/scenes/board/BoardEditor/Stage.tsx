import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {IconName} from 'components/Icon';
import {projectPoint, type Size} from 'drawing/viewport';
import {translate} from 'i18n';
import {useWindowSizeClass} from 'theme';
import type {BoardAction} from '../boardAction';
import {Court} from '../Court';
import {TOOLS, type Tool} from '../gestures/snapshot';
import {FIT_ZOOM} from '../gestures/zoom';
import {RAIL_INSET_DP, ToolRail} from '../ToolRail';
import {HintBubble} from './HintBubble';
import {PinInView} from './PinInView';
import {useStyles} from './styles';
import type {BoardEditorViewModel} from './useBoardEditorViewModel';
import {useBoardSnapshot} from './useBoardSnapshot';
import type {Hint} from './useHints';

const TOOL_ICONS: Record<Tool, IconName> = {
  player: 'account',
  feed: 'tennis-ball',
  cone: 'traffic-cone',
  target: 'bullseye',
  basket: 'basket-outline',
  cue: 'message-text-outline',
};

interface StageProps {
  viewModel: BoardEditorViewModel;
  size: Size;
  hint: Hint | undefined;
  /** The left rail's buttons above Fit. A compact window has no left rail. */
  railActions: BoardAction[];
}

/** The court with its rails and hint. */
export function Stage({
  viewModel,
  size,
  hint,
  railActions,
}: StageProps): ReactElement {
  const {playback, tool, zoom, textEntry, runCommand} = viewModel;
  const {entry, barTop} = textEntry;
  const styles = useStyles();
  const hasLeftRail = useWindowSizeClass() !== 'compact';
  const left = hasLeftRail ? RAIL_INSET_DP : 0;
  const width = Math.max(1, size.width - left - RAIL_INSET_DP);
  const area = {x: left, y: 0, width, height: size.height};
  const snapshot = useBoardSnapshot(viewModel, size, area);

  const isZoomed = zoom.scale > 1;
  const fitAction = {
    icon: 'fit-to-screen-outline',
    label: translate('board.fit'),
    onPress: () => runCommand({type: 'zoom', zoom: FIT_ZOOM}),
  } as const;
  const toolActions = TOOLS.map(name => ({
    icon: TOOL_ICONS[name],
    label: translate(`board.tools.${name}`),
    isOn: name === tool,
    onPress: () => viewModel.selectTool(name),
  }));
  const hasControls = playback.status !== 'playing' && entry === null;

  return (
    <>
      <PinInView
        pinY={entry && projectPoint(snapshot.viewport, entry.pin).y}
        barTop={barTop}>
        <Court
          snapshot={snapshot}
          playback={playback}
          onCommand={runCommand}
          hint={
            hasControls &&
            hint && <HintBubble hint={hint} area={area} snapshot={snapshot} />
          }
        />
      </PinInView>
      {hasControls && <ToolRail edge="right" actions={toolActions} />}
      {hasControls && hasLeftRail && (
        <ToolRail
          edge="left"
          actions={[...railActions, {...fitAction, isDisabled: !isZoomed}]}
        />
      )}
      {isZoomed && !hasLeftRail && (
        <Button
          {...fitAction}
          variant="onDark"
          size="small"
          style={styles.fitButton}
        />
      )}
    </>
  );
}
