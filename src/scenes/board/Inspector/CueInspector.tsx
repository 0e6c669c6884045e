import type {ReactElement} from 'react';
import {deletePiece, setCueTiming} from 'domain/play/edits';
import type {Cue} from 'domain/play/types';
import {translate} from 'i18n';
import {ActionChip, TextButton, TimeStepper} from './controls';
import {getCueTime, setCueTime} from './cueTime';
import {InspectorFrame, type InspectorContext} from './InspectorFrame';

export function CueInspector({
  context,
  cue,
}: {
  context: InspectorContext;
  cue: Cue;
}): ReactElement {
  const {play, pausedMoment, edit, openEntry} = context;
  const {id, label: text} = cue;
  const time = getCueTime(play, cue);
  const toggledTiming = time ? null : (pausedMoment ?? {order: 0, fraction: 0});
  return (
    <InspectorFrame
      context={context}
      label={translate('board.items.cue', {text})}
      topRow={
        <TextButton
          label={translate('board.inspector.editText', {text})}
          text={text}
          onPress={() => openEntry({kind: 'cue', id, text, pin: cue})}
        />
      }
      onDelete={() => edit(deletePiece(play, id))}>
      {play.paths.length > 0 && (
        <ActionChip
          label={translate('board.inspector.alwaysVisible')}
          text={translate('board.inspector.always')}
          isOn={time === null}
          onPress={() => edit(setCueTiming(play, id, toggledTiming))}
        />
      )}
      {time && (
        <TimeStepper
          {...time}
          decreaseLabel={translate('board.inspector.earlier')}
          increaseLabel={translate('board.inspector.later')}
          onChange={timeMs => edit(setCueTime(play, cue, timeMs))}
        />
      )}
    </InspectorFrame>
  );
}
