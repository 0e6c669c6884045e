const sharedColors = {
  accent: '#DDF55B',
  accentEnd: '#BFE03E',
  onAccent: '#11201A',
  accentBorder: 'rgba(221, 245, 91, 0.28)',
  accentTint: 'rgba(221, 245, 91, 0.14)',
  header: '#0A0E0C',
  /** Text and controls on surfaces that are dark in both themes: header, panel and tool rail. */
  onDark: '#FFFFFF',
  onDarkSecondary: '#C3CEC7',
  onDarkControl: 'rgba(255, 255, 255, 0.12)',
  panelStart: '#1C5A44',
  panelEnd: '#0C241B',
  toolRail: '#11201A',
  teamA: '#DDF55B',
  teamB: '#FFB088',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F6F0',
  sheet: '#F4F6F0',
  card: '#FFFFFF',
  control: '#EAEEE5',
  border: '#E0E6DC',
  text: '#11201A',
  textSecondary: '#56665E',
  /** The fill of a selected chip or segment. */
  selection: '#11201A',
  onSelection: '#FFFFFF',
  link: '#1C5A44',
  danger: '#C2362B',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECE9',
  scrim: 'rgba(10, 14, 12, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#000000',
  sheet: '#0A0E0C',
  card: '#111412',
  control: '#1E2420',
  border: '#262C28',
  text: '#F4F6F0',
  textSecondary: '#9CA8A1',
  selection: '#F4F6F0',
  onSelection: '#11201A',
  link: '#C9E84B',
  danger: '#FF6B5E',
  onDanger: '#11201A',
  dangerTint: '#33130F',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const gradients = {
  accent: `linear-gradient(120deg, ${sharedColors.accent}, ${sharedColors.accentEnd})`,
  panel: `linear-gradient(145deg, ${sharedColors.panelStart}, ${sharedColors.panelEnd})`,
};

export const shadows = {
  accent: '0px 6px 16px rgba(191, 224, 62, 0.32)',
  header: '0px 4px 12px rgba(191, 224, 62, 0.24)',
  floating: '0px 10px 24px rgba(10, 14, 12, 0.24)',
};
