import {memo, type ComponentProps} from 'react';
import type {CueLayout} from 'drawing/cueLayout';
import {drawCue, getCueBounds} from 'drawing/cues';
import {Sprite} from './Sprite';

interface CueViewProps extends Pick<ComponentProps<typeof Sprite>, 'style'> {
  layout: CueLayout;
  isSelected: boolean;
}

export const CueView = memo(({layout, isSelected, style}: CueViewProps) => {
  return (
    <Sprite
      testID={`cue-${layout.cueId}`}
      shapes={drawCue(layout, isSelected)}
      bounds={getCueBounds(layout)}
      style={style}
    />
  );
});
