const SPELLED_OUT = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

// Text as it is compared: without case, accents or extra spaces.
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς’]/g, letter => SPELLED_OUT[letter])
    .replace(/\s+/g, ' ')
    .trim();
