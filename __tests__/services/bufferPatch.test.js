import fc from 'fast-check';
// With the slash this is the package that react-native-fs decodes with, as
// patched to save memory, and not Node's own.
import {Buffer as PatchedBuffer} from 'buffer/';

test('a long text decodes whole, wherever its characters fall', () => {
  const phrases = fc.string({unit: 'binary', minLength: 5});
  fc.assert(
    fc.property(phrases, phrase => {
      const text = phrase.repeat(3000);
      const base64 = Buffer.from(text).toString('base64');
      expect(PatchedBuffer.from(base64, 'base64').toString('utf8')).toBe(text);
    }),
  );
});
