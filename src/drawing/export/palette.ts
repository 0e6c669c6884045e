import type {Sport} from 'domain/court';
import {COLORS, getCourtColors, mixColors, TEAM_COLORS} from '../colors';
import {TITLE_CARD_BAND_COLORS} from '../titleCard';
import {VIDEO_THEME} from './videoLayout';

/** Antialiased edges need only a few levels, and each further level makes the file larger. */
const EDGE_OPACITIES = [0.25, 0.5, 0.75];
/** Also matches faded paths, shadows and the ball's tail. */
const COURT_OPACITIES = [0.12, 0.25, 0.38, 0.55, 0.75];

/** A coarse colour cube, for emoji in a title or cue. */
const CUBE_CHANNELS = ['00', '55', 'AA', 'FF'];
const CUBE_COLORS = CUBE_CHANNELS.flatMap(red =>
  CUBE_CHANNELS.flatMap(green =>
    CUBE_CHANNELS.map(blue => `#${red}${green}${blue}`),
  ),
);

function blendColors(
  backgrounds: string[],
  foregrounds: string[],
  opacities: number[],
): string[] {
  return backgrounds.flatMap(background =>
    foregrounds.flatMap(foreground =>
      opacities.map(opacity => mixColors(background, foreground, opacity)),
    ),
  );
}

/** Returns one palette for a whole GIF: the colours that are drawn, and their blends. */
export function createGifPalette(sport: Sport): string[] {
  const {surround, court} = getCourtColors(sport, VIDEO_THEME);
  const {ink, white, shadow, accent, ball, cone, cardStart} = COLORS;
  const {A: teamA, B: teamB} = TEAM_COLORS;
  return [
    ...new Set([
      surround,
      court,
      ...Object.values(COLORS),
      teamA,
      teamB,
      ...TITLE_CARD_BAND_COLORS,
      ...blendColors(
        [surround, court],
        [white, shadow, ink, teamA, teamB],
        COURT_OPACITIES,
      ),
      ...blendColors([surround, court], [cone], EDGE_OPACITIES),
      ...blendColors([white, teamA, teamB, ball], [ink], EDGE_OPACITIES),
      ...blendColors([cardStart], [white, accent], EDGE_OPACITIES),
      ...blendColors([teamA, teamB], [white], [0.5]),
      ...CUBE_COLORS,
    ]),
  ];
}
