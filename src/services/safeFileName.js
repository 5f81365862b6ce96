// File systems allow 255 bytes; the rest is room for the extension, a " (1)"
// and the decomposed accents of iOS.
const MAX_STEM_BYTES = 120;
const FALLBACK_STEM = 'order';

// Controls, lone surrogates, marks that reverse the text's direction, and the
// signs that a file system or a URI reserves.
const UNSAFE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const utf8Length = character =>
  encodeURIComponent(character).replace(/%../g, '_').length;

const cutToBytes = (text, maxBytes) => {
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    bytes += utf8Length(character);
    if (bytes > maxBytes) {
      break;
    }
    kept += character;
  }
  return kept;
};

export const safeFileName = (title, extension) => {
  const cleaned = title
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = cutToBytes(cleaned, MAX_STEM_BYTES)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${stem || FALLBACK_STEM}.${extension}`;
};
