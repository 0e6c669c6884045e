import {readFileSync} from 'node:fs';
import {parse} from 'opentype.js';
import {FONT_FAMILIES} from 'drawing/displayList';
import {measureText} from 'drawing/text/measureText';

const SAMPLES = [
  'Pull them wide',
  '30–30, first serve',
  'Revés cruzado, ¡ya!',
  'Подача',
];

test.each(Object.values(FONT_FAMILIES))(
  'the measured width is a close upper bound for %s',
  family => {
    const font = parse(
      new Uint8Array(readFileSync(`src/assets/fonts/${family}.ttf`)).buffer,
    );
    for (const text of SAMPLES) {
      const widthEms = Array.from(text).reduce(
        (sum, character) =>
          sum + font.charToGlyph(character).advanceWidth! / font.unitsPerEm,
        0,
      );
      expect(measureText(text, 1)).toBeGreaterThanOrEqual(widthEms);
      expect(measureText(text, 1)).toBeLessThan(widthEms * 1.12);
    }
  },
);
