import {memo, type ComponentProps} from 'react';
import {ORIGIN} from 'drawing/shapes';
import {drawToken, getTokenBounds, type Token} from 'drawing/pieces';
import {getSymbolScale, type Viewport} from 'drawing/viewport';
import {Sprite} from './Sprite';

interface PieceViewProps extends Pick<
  ComponentProps<typeof Sprite>,
  'style' | 'testID'
> {
  piece: Token;
  viewport: Viewport;
  isSelected?: boolean;
}

/** A player or equipment piece, centred on its parent's top left corner until `style` moves it. */
export const PieceView = memo(
  ({piece, viewport, isSelected, ...spriteProps}: PieceViewProps) => {
    const scale = getSymbolScale(viewport);
    return (
      <Sprite
        shapes={drawToken(piece, ORIGIN, scale, isSelected)}
        bounds={getTokenBounds(piece, scale)}
        {...spriteProps}
      />
    );
  },
);
