import {memo} from 'react';
import {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Playhead} from 'components/playback/Playhead';
import {getPlayers} from 'domain/play/records';
import type {Player} from 'domain/play/types';
import {getPlayStateAt, type PlayState} from 'domain/playback/timeline';
import type {CueLayout} from 'drawing/cueLayout';
import {projectPoint, type Viewport} from 'drawing/viewport';
import {CueView} from './CueView';
import {BallUnderlay, FlyingBall} from './FlyingBall';
import type {LayerProps} from './layerProps';
import {PieceView} from './PieceView';

// After an edit, `state` lacks a new piece until the UI thread has received the new timeline.

interface MovingPlayerProps {
  player: Player;
  viewport: Viewport;
  isSelected: boolean;
  state: DerivedValue<PlayState>;
}

function MovingPlayer({
  player,
  viewport,
  isSelected,
  state,
}: MovingPlayerProps) {
  const style = useAnimatedStyle(() => {
    const position = state.get().players[player.id] ?? player;
    const {x, y} = projectPoint(viewport, position);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <PieceView
      testID={`player-${player.label}`}
      piece={player}
      viewport={viewport}
      isSelected={isSelected}
      style={style}
    />
  );
}

interface TimedCueProps {
  layout: CueLayout;
  isSelected: boolean;
  state: DerivedValue<PlayState>;
}

function TimedCue({layout, isSelected, state}: TimedCueProps) {
  const {cueId} = layout;
  // A derived value notifies only when it changes, so the style is idle between fades.
  const opacity = useDerivedValue(() =>
    isSelected ? 1 : (state.get().cueOpacities[cueId] ?? 0),
  );
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <CueView layout={layout} isSelected={isSelected} style={style} />;
}

interface MovingPiecesProps
  extends LayerProps, Pick<Playhead, 'timeline' | 'timeMs'> {
  cueLayouts: CueLayout[];
  isBallHidden: boolean;
}

/** Players, cues and the ball at the playhead, moved on the UI thread. */
export const MovingPieces = memo(
  ({
    play,
    viewport,
    selectedId,
    hiddenIds,
    timeline,
    timeMs,
    cueLayouts,
    isBallHidden,
  }: MovingPiecesProps) => {
    const state = useDerivedValue(() => getPlayStateAt(timeline, timeMs.get()));
    return (
      <>
        {!isBallHidden && <BallUnderlay state={state} viewport={viewport} />}
        {/* Under the players, because a cue on a move appears exactly where its player is. */}
        {cueLayouts
          .filter(({cueId}) => !hiddenIds.includes(cueId))
          .map(layout => (
            <TimedCue
              key={layout.cueId}
              layout={layout}
              isSelected={layout.cueId === selectedId}
              state={state}
            />
          ))}
        {getPlayers(play)
          .filter(({id}) => !hiddenIds.includes(id))
          .map(player => (
            <MovingPlayer
              key={player.id}
              player={player}
              viewport={viewport}
              isSelected={player.id === selectedId}
              state={state}
            />
          ))}
        {!isBallHidden && <FlyingBall state={state} viewport={viewport} />}
      </>
    );
  },
);
