import {memo} from 'react';
import {
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import {getDistance} from 'domain/geometry';
import type {PlayState} from 'domain/playback/timeline';
import {
  BALL_RADIUS_DP,
  drawBall,
  drawBallShadow,
  drawPulse,
  drawTail,
  getBallPose,
  getPulsePose,
  getShadowPose,
  PULSE_RADIUS_DP,
  type Pose,
} from 'drawing/ball';
import {ORIGIN} from 'drawing/shapes';
import {getSquareAround, projectPoint, type Viewport} from 'drawing/viewport';
import {Sprite} from './Sprite';

/** Sprites are drawn larger than any pose and scaled down, because scaling up would blur them. */
const SPRITE_SCALE = 2.4;
const TAIL_SPRITE_LENGTH_DP = 64;

const BALL_BOUNDS = getSquareAround(
  ORIGIN,
  (BALL_RADIUS_DP + 1) * SPRITE_SCALE,
);
const PULSE_BOUNDS = getSquareAround(
  ORIGIN,
  (PULSE_RADIUS_DP + 2) * SPRITE_SCALE,
);
const TAIL_BOUNDS = getSquareAround(ORIGIN, TAIL_SPRITE_LENGTH_DP);

const BALL_SHAPES = drawBall(ORIGIN, SPRITE_SCALE);
const SHADOW_SHAPES = drawBallShadow(ORIGIN, SPRITE_SCALE);
const PULSE_SHAPES = drawPulse(ORIGIN, SPRITE_SCALE);
const TAIL_SHAPES = drawTail(
  ORIGIN,
  {x: TAIL_SPRITE_LENGTH_DP, y: 0},
  SPRITE_SCALE,
);

function getPoseStyle(pose: Pose | null) {
  'worklet';
  if (pose === null) {
    return {opacity: 0};
  }
  return {
    opacity: pose.alpha,
    transform: [
      {translateX: pose.x},
      {translateY: pose.y},
      {scale: pose.scale / SPRITE_SCALE},
    ],
  };
}

interface FlyingBallProps {
  state: DerivedValue<PlayState>;
  viewport: Viewport;
}

function MotionEffects({state, viewport}: FlyingBallProps) {
  const pulseStyle = useAnimatedStyle(() => {
    const {pulse} = state.get();
    return getPoseStyle(pulse && getPulsePose(pulse, viewport));
  });
  const tailStyle = useAnimatedStyle(() => {
    const {ball} = state.get();
    if (ball === null) {
      return {opacity: 0};
    }
    const head = getBallPose(ball, viewport);
    const end = projectPoint(viewport, ball.tailEnd);
    const length = getDistance(head, end);
    return {
      opacity: length < 1 ? 0 : 1,
      transform: [
        {translateX: head.x},
        {translateY: head.y},
        {rotate: `${Math.atan2(end.y - head.y, end.x - head.x).toFixed(3)}rad`},
        {scaleX: Math.max(1, length) / TAIL_SPRITE_LENGTH_DP},
        {scaleY: head.scale / SPRITE_SCALE},
      ],
    };
  });
  return (
    <>
      <Sprite
        testID="ball-pulse"
        shapes={PULSE_SHAPES}
        bounds={PULSE_BOUNDS}
        style={pulseStyle}
      />
      <Sprite
        testID="ball-tail"
        shapes={TAIL_SHAPES}
        bounds={TAIL_BOUNDS}
        style={tailStyle}
      />
    </>
  );
}

/** The shadow, tail and bounce pulse, which lie under the players and cues. */
export const BallUnderlay = memo(({state, viewport}: FlyingBallProps) => {
  const isMotionReduced = useReducedMotion();
  const style = useAnimatedStyle(() => {
    const {ball} = state.get();
    return getPoseStyle(ball && getShadowPose(ball, viewport));
  });
  return (
    <>
      <Sprite shapes={SHADOW_SHAPES} bounds={BALL_BOUNDS} style={style} />
      {!isMotionReduced && <MotionEffects state={state} viewport={viewport} />}
    </>
  );
});

export const FlyingBall = memo(({state, viewport}: FlyingBallProps) => {
  const style = useAnimatedStyle(() => {
    const {ball} = state.get();
    return getPoseStyle(ball && getBallPose(ball, viewport));
  });
  return (
    <Sprite
      testID="ball"
      shapes={BALL_SHAPES}
      bounds={BALL_BOUNDS}
      style={style}
    />
  );
});
