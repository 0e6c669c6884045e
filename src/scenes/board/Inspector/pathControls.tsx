import type {ReactElement} from 'react';
import {setPathDuration} from 'domain/play/edits';
import {MAX_DURATION_MS, MIN_DURATION_MS} from 'domain/play/limits';
import {getPathPointAt} from 'domain/play/pathProgress';
import type {Path} from 'domain/play/types';
import {translate} from 'i18n';
import {requestCue} from '../gestures/commands';
import {ActionChip, TimeStepper} from './controls';
import type {InspectorContext} from './InspectorFrame';

/** Clear of the midpoint handle and of the path's end. */
const DEFAULT_CUE_FRACTION = 0.68;

interface PathControlProps {
  context: InspectorContext;
  path: Path;
}

export function DurationStepper({
  context: {play, edit},
  path,
}: PathControlProps): ReactElement {
  return (
    <TimeStepper
      valueMs={path.durationMs}
      minMs={MIN_DURATION_MS}
      maxMs={MAX_DURATION_MS}
      decreaseLabel={translate('board.inspector.shorter')}
      increaseLabel={translate('board.inspector.longer')}
      onChange={durationMs => edit(setPathDuration(play, path.id, durationMs))}
    />
  );
}

export function AddCueChip({
  context: {play, isNarrow, runCommand},
  path,
}: PathControlProps): ReactElement {
  const position = getPathPointAt(path, DEFAULT_CUE_FRACTION);
  const isShot = path.kind === 'shot';
  return (
    <ActionChip
      label={translate('board.inspector.addCue')}
      text={isShot ? translate('board.tools.cue') : undefined}
      icon={isShot && isNarrow ? 'message-plus-outline' : undefined}
      onPress={() => runCommand(requestCue(play, {position, pathId: path.id}))}
    />
  );
}
