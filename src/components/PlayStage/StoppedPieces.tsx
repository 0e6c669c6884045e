import {memo} from 'react';
import {getPlayers} from 'domain/play/records';
import {collapseCrowdedCues} from 'drawing/cueCrowding';
import type {CueLayout} from 'drawing/cueLayout';
import {projectPoint} from 'drawing/viewport';
import {CueView} from './CueView';
import type {LayerProps} from './layerProps';
import {PieceView} from './PieceView';

interface StoppedPiecesProps extends LayerProps {
  cueLayouts: CueLayout[];
  activeOrder: number;
}

/** Players at their start and every cue. Nothing is animated, so an edit shows in the same commit. */
export const StoppedPieces = memo(
  ({
    play,
    viewport,
    selectedId,
    hiddenIds,
    cueLayouts,
    activeOrder,
  }: StoppedPiecesProps) => {
    return (
      <>
        {getPlayers(play)
          .filter(({id}) => !hiddenIds.includes(id))
          .map(player => {
            const {x, y} = projectPoint(viewport, player);
            return (
              <PieceView
                key={player.id}
                testID={`player-${player.label}`}
                piece={player}
                viewport={viewport}
                isSelected={player.id === selectedId}
                style={{transform: [{translateX: x}, {translateY: y}]}}
              />
            );
          })}
        {collapseCrowdedCues(play, cueLayouts, {
          status: 'stopped',
          activeOrder,
          selectedId,
        })
          .filter(({cueId}) => !hiddenIds.includes(cueId))
          .map(layout => (
            <CueView
              key={layout.cueId}
              layout={layout}
              isSelected={layout.cueId === selectedId}
            />
          ))}
      </>
    );
  },
);
