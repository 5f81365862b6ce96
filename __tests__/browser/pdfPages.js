import {inflateSync} from 'node:zlib';

// Reads the text back from a PDF as Chromium writes one: plain objects, deflated
// streams, and glyph numbers in hex with a table of their characters.

const all = (text, pattern) => [...text.matchAll(pattern)];
const hexIn = text => all(text, /<(\w+)>/g).map(([, digits]) => digits);
const codesOf = (digits, width) =>
  digits.match(new RegExp(`.{${width}}`, 'g')).map(code => parseInt(code, 16));

const charactersByGlyph = table => {
  const characters = new Map();
  for (const [, rows] of all(table, /beginbf\w+\n(.*?)\nendbf/gs)) {
    for (const row of rows.split('\n').map(hexIn)) {
      const [first, last] = [row[0], row.at(-2)].map(at => parseInt(at, 16));
      const codes = codesOf(row.at(-1), 4);
      for (let step = 0; step <= last - first; step++) {
        characters.set(
          first + step,
          String.fromCharCode(...codes.with(-1, codes.at(-1) + step)),
        );
      }
    }
  }
  return characters;
};

// The text of each page in the order it is drawn, with nothing between its lines.
export const pdfPages = pdf => {
  const objects = new Map(
    all(pdf.toString('latin1'), /^(\d+) 0 obj\n(.*?)\nendobj$/gms).map(
      ([, id, body]) => [id, body],
    ),
  );
  const linked = (body, key) =>
    objects.get(body.match(new RegExp(`/${key} (\\d+) 0 R`))[1]);
  const streamOf = body =>
    inflateSync(
      Buffer.from(body.match(/stream\n(.*)\nendstream/s)[1], 'latin1'),
    ).toString();

  const textOf = page => {
    let characters;
    let width;
    return all(
      streamOf(linked(page, 'Contents')),
      /\/(F\d+) [\d.]+ Tf|<(\w+)> Tj/g,
    )
      .map(([, name, glyphs]) => {
        if (glyphs) {
          return codesOf(glyphs, width)
            .map(glyph => characters.get(glyph))
            .join('');
        }
        const font = linked(page, name);
        characters = charactersByGlyph(streamOf(linked(font, 'ToUnicode')));
        width = font.includes('/Type0') ? 4 : 2;
        return '';
      })
      .join('');
  };

  return [...objects.values()]
    .filter(body => /^<<\/Type \/Page\b/.test(body))
    .map(textOf);
};
