import {FONT_FAMILIES} from 'drawing/displayList';

const {medium, bold, extraBold, black} = FONT_FAMILIES;

export const typography = {
  display: {fontFamily: black, fontSize: 30, lineHeight: 36},
  title: {fontFamily: black, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: black, fontSize: 21, lineHeight: 28},
  subheading: {fontFamily: extraBold, fontSize: 17, lineHeight: 23},
  body: {fontFamily: medium, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: extraBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: bold, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: extraBold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: extraBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** The font scale limit for bars and chips, whose size must leave room for the content. */
export const COMPACT_MAX_FONT_SCALE = 1.4;
