import fc from 'fast-check';
import {safeFileName} from '../../src/services/safeFileName';

test.each([
  ["Mia's 5th", "Mia's 5th.pdf"],
  ['كعكة عيد 🎂', 'كعكة عيد 🎂.pdf'],
  ['../../records', 'records.pdf'],
  ['a\\b:c*d?"<e>|', 'a b c d e.pdf'],
  ['two\nlines\u0000', 'two lines.pdf'],
  ['cake\u202egpj.', 'cake gpj.pdf'],
  ['half \ud83c', 'half.pdf'],
  ['CON', 'CON_.pdf'],
  [' ../ ', 'order.pdf'],
  ['🎂'.repeat(80), `${'🎂'.repeat(30)}.pdf`],
])('%j becomes %j', (title, name) => {
  expect(safeFileName(title, 'pdf')).toBe(name);
});

test('any title gives one visible name that fits a file system', () => {
  const titles = fc.string({unit: 'binary', maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(titles, title => {
      const name = safeFileName(title, 'pdf');
      expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(124);
    }),
  );
});
