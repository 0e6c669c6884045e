import fc from 'fast-check';
import {createExportFileName} from 'data/export/exportFiles';

test.each([
  ['Serve +1 wide', 'serve-1-wide.gif'],
  ['Víbora à côté', 'vibora-a-cote.gif'],
  ['Dana’s drill', 'danas-drill.gif'],
  ['../../30/40: "ad" out?', '30-40-ad-out.gif'],
  ['発球 🎾', 'play.gif'],
])('the title %j gives %s', (title, expected) => {
  expect(createExportFileName(title, 'gif')).toBe(expected);
});

test('any title gives a short ASCII name', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 60}), title => {
      expect(createExportFileName(title, 'mp4')).toMatch(
        /^[a-z0-9][a-z0-9-]{0,79}\.mp4$/,
      );
    }),
  );
});
