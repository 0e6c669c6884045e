/** Each name is both the font file's base name and its PostScript name. */
export const FONT_FAMILIES = {
  medium: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export type FontFamily = (typeof FONT_FAMILIES)[keyof typeof FONT_FAMILIES];

/** Filled with the non-zero rule, then stroked with round caps and joins. Colours are `#RRGGBB`. */
export interface PathShape {
  kind: 'path';
  /** SVG path data with absolute M, L, Q, C and Z commands; one space separates all tokens. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  /** Alternating dash and gap lengths. */
  dash?: number[];
  /** Opacity from 0 to 1, applied to fill and stroke separately. The default is 1. */
  alpha?: number;
}

/** One line of text whose baseline is at `y`. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fontFamily: FontFamily;
  fontSize: number;
  fill: string;
  anchor: 'start' | 'middle' | 'end';
  /** Text that measures wider than this is compressed horizontally. */
  maxWidth?: number;
  alpha?: number;
}

export type Shape = PathShape | TextShape;

/** Shapes in painting order, in dp, with the origin at the top left. */
export type DisplayList = Shape[];
