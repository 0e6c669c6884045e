import {ADVANCE_WIDTH_RANGES} from './advanceWidths.generated';

/** Upper bounds, in ems, for characters that the system's fallback fonts draw. */
const FALLBACK_WIDTH_EMS = {alphabetic: 0.75, ideograph: 1.02, symbol: 1.3};
const FIRST_SYMBOL_CODE_POINT = 0x2190;
const FIRST_IDEOGRAPH_CODE_POINT = 0x2e80;
const LAST_IDEOGRAPH_CODE_POINT = 0xffef;

/** One code point with its combining marks, variation selector, skin tone and joined emoji. */
const CHARACTER_PATTERN =
  /[\s\S](?:[\u0300-\u036F]|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D[\s\S])*/gu;

/** Splits `text` where a line may be cut. Hermes has no Intl.Segmenter. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

function getWidthEms(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  for (const {firstCodePoint, widths} of ADVANCE_WIDTH_RANGES) {
    const index = codePoint - firstCodePoint;
    if (index >= 0 && index < widths.length) {
      return widths[index] / 100;
    }
  }
  if (codePoint < FIRST_SYMBOL_CODE_POINT) {
    return FALLBACK_WIDTH_EMS.alphabetic;
  }
  const isIdeograph =
    codePoint >= FIRST_IDEOGRAPH_CODE_POINT &&
    codePoint <= LAST_IDEOGRAPH_CODE_POINT;
  return isIdeograph ? FALLBACK_WIDTH_EMS.ideograph : FALLBACK_WIDTH_EMS.symbol;
}

/** Returns an upper bound of the width of `text` in any weight of the app's font. */
export function measureText(text: string, fontSize: number): number {
  let widthEms = 0;
  for (const character of splitCharacters(text)) {
    widthEms += getWidthEms(character);
  }
  return widthEms * fontSize;
}
