import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Point} from 'domain/geometry';
import {useTheme} from 'theme';
import {OUTCOME_COLORS} from 'theme/bagColors';

/** Path data relative to a marker's centre, in legend order. Shapes differ, not only colours. */
const MARKER_SHAPES = {
  dialed: 'm-6.5 0a6.5 6.5 0 0 1 13 0a6.5 6.5 0 0 1 -13 0z',
  board: 'm0 -7l7 12h-14z',
  dead: 'm-5 -5h10v10h-10z',
  broken: 'm0 -7l7 7l-7 7l-7 -7z',
  unrated: 'm-3.5 0a3.5 3.5 0 0 1 7 0a3.5 3.5 0 0 1 -7 0z',
};

export type MarkerOutcome = keyof typeof MARKER_SHAPES;

export const MARKER_OUTCOMES = Object.keys(MARKER_SHAPES) as MarkerOutcome[];

interface MarkersProps {
  outcome: MarkerOutcome;
  points: Point[];
}

/** Draws all the markers of one outcome as a single path, and coinciding ones once. */
export function Markers({outcome, points}: MarkersProps): ReactElement {
  const {name, colors} = useTheme();
  const subpaths = new Set(
    points.map(
      ({x, y}) => `M${Math.round(x)} ${Math.round(y)}${MARKER_SHAPES[outcome]}`,
    ),
  );
  return (
    <Path
      d={[...subpaths].join('')}
      fill={OUTCOME_COLORS[name][outcome]}
      stroke={colors.text}
      strokeWidth={1}
      strokeLinejoin="round"
    />
  );
}
