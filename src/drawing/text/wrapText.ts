import {measureText, splitCharacters} from './measureText';

const ELLIPSIS = '…';

export interface TextBlock {
  lines: string[];
  fontSize: number;
}

export interface TextLimits {
  maxWidth: number;
  maxLineCount: number;
  /** In descending order; the first at which the text fits is used. */
  fontSizes: number[];
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(word => word !== '');
}

/** Breaks between words, and inside a word only if it is wider than `maxWidth`. */
export function wrapText(
  text: string,
  fontSize: number,
  maxWidth: number,
): string[] {
  const lines: string[] = [];
  let line = '';
  const appendPart = (separator: string, part: string) => {
    const longerLine = line + separator + part;
    if (line === '') {
      line = part;
    } else if (measureText(longerLine, fontSize) <= maxWidth) {
      line = longerLine;
    } else {
      lines.push(line);
      line = part;
    }
  };
  for (const word of splitWords(text)) {
    const isTooWide = measureText(word, fontSize) > maxWidth;
    const parts = isTooWide ? splitCharacters(word) : [word];
    parts.forEach((part, index) => appendPart(index === 0 ? ' ' : '', part));
  }
  return line === '' ? lines : [...lines, line];
}

function appendEllipsis(
  line: string,
  fontSize: number,
  maxWidth: number,
): string {
  const characters = splitCharacters(line);
  while (
    characters.length > 0 &&
    measureText(characters.join('') + ELLIPSIS, fontSize) > maxWidth
  ) {
    characters.pop();
  }
  return characters.join('').trimEnd() + ELLIPSIS;
}

/** Wraps `text` at the largest size that keeps its words whole; at the smallest, it is cut to fit. */
export function fitText(
  text: string,
  {maxWidth, maxLineCount, fontSizes}: TextLimits,
): TextBlock {
  const isFitting = (size: number) =>
    splitWords(text).every(word => measureText(word, size) <= maxWidth) &&
    wrapText(text, size, maxWidth).length <= maxLineCount;
  const fontSize = fontSizes.find(isFitting) ?? Math.min(...fontSizes);
  const lines = wrapText(text, fontSize, maxWidth);
  if (lines.length <= maxLineCount) {
    return {lines, fontSize};
  }
  const lastLine = appendEllipsis(lines[maxLineCount - 1], fontSize, maxWidth);
  return {lines: [...lines.slice(0, maxLineCount - 1), lastLine], fontSize};
}

export function measureBlockWidth({lines, fontSize}: TextBlock): number {
  return Math.max(0, ...lines.map(line => measureText(line, fontSize)));
}
