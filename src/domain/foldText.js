const SPELLED_OUT = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;

// Text as it is compared: without case, accents, curly quotes, hyphens or extra
// spaces.
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(/[ßæœøłđðıς]/g, letter => SPELLED_OUT[letter])
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\s‐–-]+/g, ' ')
    .trim();
