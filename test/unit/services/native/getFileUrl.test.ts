import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {getFileUrl} from 'services/native/getFileUrl';

const fileNames = fc
  .string({unit: fc.constantFrom(..."aZ0 #?%+&!'*~()é🎾")})
  .map(name => `${name}.gif`);

test('any file name survives the round trip through its URL', () => {
  fc.assert(
    fc.property(fileNames, name => {
      const path = `/cache/exports/${name}`;
      expect(fileURLToPath(getFileUrl(path))).toBe(path);
    }),
  );
});

test("the encoded name has only characters that Android's MimeTypeMap accepts", () => {
  fc.assert(
    fc.property(fileNames, name => {
      expect(getFileUrl(`/${name}`)).toMatch(/^file:\/\/\/[\w.\-()%]+$/);
    }),
  );
});
