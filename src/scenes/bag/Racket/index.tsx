import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Ellipse, Path} from 'react-native-svg';
import type {StringBed} from 'domain/bag/ledger';
import {useTheme} from 'theme';
import {FRAME_COLORS} from 'theme/bagColors';
import {
  BREAK_GAP,
  GRIP_PATH,
  HEAD,
  LOOSE_ENDS_PATH,
  RACKET_BOX,
  STRING_BED_PATH,
  THROAT_PATH,
} from './racketPaths';

interface RacketProps {
  /** The frame's index in the bag, which selects its colour. */
  frameIndex: number;
  height: number;
  stringBed: StringBed;
}

/** Decorative. It must lie on the card colour, which fills the gap in a broken string bed. */
export const Racket = memo(function RacketView({
  frameIndex,
  height,
  stringBed,
}: RacketProps): ReactElement {
  const {name, colors} = useTheme();
  const frameColor = FRAME_COLORS[name][frameIndex % FRAME_COLORS[name].length];
  return (
    <View aria-hidden>
      <Svg
        width={(height * RACKET_BOX.width) / RACKET_BOX.height}
        height={height}
        viewBox={`0 0 ${RACKET_BOX.width} ${RACKET_BOX.height}`}
        fill="none"
        strokeLinecap="round">
        {stringBed !== 'none' && (
          <Path
            d={STRING_BED_PATH}
            stroke={colors.textSecondary}
            strokeOpacity={0.6}
            strokeWidth={0.8}
          />
        )}
        {stringBed === 'broken' && (
          <>
            <Ellipse {...BREAK_GAP} fill={colors.card} />
            <Path
              d={LOOSE_ENDS_PATH}
              stroke={colors.danger}
              strokeWidth={1.6}
            />
          </>
        )}
        <Ellipse {...HEAD} stroke={frameColor} strokeWidth={3.4} />
        <Path d={THROAT_PATH} stroke={frameColor} strokeWidth={3} />
        <Path d={GRIP_PATH} stroke={colors.text} strokeWidth={7} />
      </Svg>
    </View>
  );
});
