import type {ReactElement} from 'react';
import {getBall} from 'domain/play/ball';
import type {Play} from 'domain/play/types';
import {drawBall, drawHalo, HALO_RADIUS_DP} from 'drawing/ball';
import {
  getSquareAround,
  getSymbolScale,
  projectPoint,
  type Viewport,
} from 'drawing/viewport';
import {Sprite} from './Sprite';

interface RestingBallProps {
  play: Play;
  viewport: Viewport;
  activeOrder: number;
  isStopped: boolean;
}

/** Shows where the next shot starts. While paused, the rally's own ball is at the playhead. */
export function RestingBall({
  play,
  viewport,
  activeOrder,
  isStopped,
}: RestingBallProps): ReactElement | null {
  const ball = getBall(play, activeOrder);
  if (ball === null) {
    return null;
  }
  const center = projectPoint(viewport, ball.position);
  const scale = getSymbolScale(viewport);
  const hasBall = isStopped || ball.isFeed;
  return (
    <Sprite
      testID={isStopped ? 'ball' : 'ball-halo'}
      shapes={[
        ...drawHalo(center, scale),
        ...(hasBall ? drawBall(center, scale) : []),
      ]}
      bounds={getSquareAround(center, (HALO_RADIUS_DP + 1) * scale)}
    />
  );
}
