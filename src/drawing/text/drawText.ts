import type {Point} from 'domain/geometry';
import {FONT_FAMILIES, type TextShape} from '../displayList';
import {measureText} from './measureText';
import type {TextBlock} from './wrapText';

const LINE_HEIGHT_EMS = 1.22;
const CAP_HEIGHT_EMS = 0.705;

export type TextStyle = Pick<TextShape, 'fill'> &
  Partial<Pick<TextShape, 'fontFamily' | 'anchor'>>;

/** Centres the capitals of `text` vertically on `position`; by default also horizontally. */
export function drawText(
  text: string,
  position: Point,
  fontSize: number,
  style: TextStyle,
): TextShape {
  return {
    kind: 'text',
    text,
    x: position.x,
    y: position.y + (fontSize * CAP_HEIGHT_EMS) / 2,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize,
    anchor: 'middle',
    maxWidth: measureText(text, fontSize),
    ...style,
  };
}

export function measureBlockHeight({lines, fontSize}: TextBlock): number {
  return lines.length * fontSize * LINE_HEIGHT_EMS;
}

/** `origin` is the anchor point of the block's top edge. */
export function drawTextBlock(
  {lines, fontSize}: TextBlock,
  origin: Point,
  style: TextStyle,
): TextShape[] {
  return lines.map((line, index) => {
    const y = origin.y + (index + 0.5) * fontSize * LINE_HEIGHT_EMS;
    return drawText(line, {x: origin.x, y}, fontSize, style);
  });
}
