import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ShotType} from 'domain/play/types';

const STROKE_PROPS = {
  fill: 'none',
  stroke: 'currentColor',
  strokeWidth: 2.4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const LOB_DOTS = [
  {cx: 3, cy: 15, r: 1.1},
  {cx: 8.5, cy: 9.5, r: 1.6},
  {cx: 15, cy: 6, r: 2.1},
  {cx: 22, cy: 4.6, r: 2.6},
  {cx: 29, cy: 6, r: 2.1},
  {cx: 35.5, cy: 9.5, r: 1.6},
  {cx: 41, cy: 15, r: 1.1},
];

const GLYPHS: Record<ShotType, ReactElement | ReactElement[]> = {
  flat: <Path d="M3 10H41" {...STROKE_PROPS} />,
  topspin: (
    <Path
      d="M3 10H41M13 5l5 5-5 5M20 5l5 5-5 5M27 5l5 5-5 5"
      {...STROKE_PROPS}
    />
  ),
  slice: <Path d="M2 15Q22-4 42 15Q22 6 2 15Z" fill="currentColor" />,
  lob: LOB_DOTS.map(dot => (
    <Circle key={dot.cx} {...dot} fill="currentColor" />
  )),
};

/** A miniature of the stroke that the court draws for `shotType`. */
export function ShotTypeGlyph({
  shotType,
  color,
}: {
  shotType: ShotType;
  color: string;
}): ReactElement {
  return (
    <Svg aria-hidden width={44} height={20} color={color}>
      {GLYPHS[shotType]}
    </Svg>
  );
}
