import {getSide, type Sport} from 'domain/court';
import {findPiece} from 'domain/play/records';
import type {Path, Play, Team} from 'domain/play/types';

export type CourtTheme = 'light' | 'dark';

export interface CourtColors {
  surround: string;
  court: string;
}

export const COLORS = {
  ink: '#11201A',
  white: '#FFFFFF',
  shadow: '#000000',
  accent: '#DDF55B',
  ball: '#F2FF5A',
  line: '#E4ECF2',
  glass: '#BFEAF5',
  cone: '#FF8A3D',
  cardStart: '#1C5A44',
  cardEnd: '#0C241B',
  cardSecondaryText: '#D3E2DA',
} as const;

export const TEAM_COLORS: Record<Team, string> = {
  A: COLORS.accent,
  B: '#FFB088',
  none: COLORS.line,
};

const COURT_COLORS: Record<CourtTheme, Record<Sport, CourtColors>> = {
  light: {
    tennis: {surround: '#2C6653', court: '#28599B'},
    padel: {surround: '#17343F', court: '#1C6E8C'},
    pickleball: {surround: '#3A4A7A', court: '#23706A'},
  },
  dark: {
    tennis: {surround: '#10241E', court: '#16345C'},
    padel: {surround: '#0B1A20', court: '#104153'},
    pickleball: {surround: '#171D31', court: '#14423E'},
  },
};

export function getCourtColors(sport: Sport, theme: CourtTheme): CourtColors {
  return COURT_COLORS[theme][sport];
}

/** A path takes its player's team colour; one without a player, that of the side it starts on. */
export function getPathColor(play: Play, path: Path): string {
  const piece = findPiece(play, path.fromPieceId);
  return TEAM_COLORS[
    piece?.kind === 'player' ? piece.team : getSide(path.start)
  ];
}

/** Blends two `#RRGGBB` colours; a `fraction` of 0 gives `from`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map(index => {
    const fromValue = parseInt(from.slice(index, index + 2), 16);
    const toValue = parseInt(to.slice(index, index + 2), 16);
    const value = Math.round(fromValue + (toValue - fromValue) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
