import Problem from '../domain/Problem';
import {RECORD_TYPES} from './shelves';

// Android cannot read back a value over 1 to 2 MB, so a page's JSON is stored
// in pieces. The manifest lists the length of each piece of each page:
// {version, generation, lengths: {orders: [[9120], [8876]], …}}.

export const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 1;
const PIECE_LENGTH = 256 * 1024;

const pieceKey = (generation, type, page, piece) =>
  `${generation}/${type}/${page}/${piece}`;

export const parsePieceKey = key => {
  const match = /^(\d+)\/(\w+)\/(\d+)\/(\d+)$/.exec(key);
  return (
    match && {
      key,
      generation: +match[1],
      type: match[2],
      page: +match[3],
      piece: +match[4],
    }
  );
};

export const emptyManifest = generation => ({
  version: FORMAT_VERSION,
  generation,
  lengths: Object.fromEntries(RECORD_TYPES.map(type => [type, []])),
});

const parseStored = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem('damaged');
  }
};

export const parseManifest = text => {
  const manifest = parseStored(text);
  if (manifest?.version > FORMAT_VERSION) throw new Problem('newerData');
  const isWhole =
    manifest?.version === FORMAT_VERSION &&
    Number.isInteger(manifest.generation) &&
    RECORD_TYPES.every(type => {
      const pages = manifest.lengths?.[type];
      return Array.isArray(pages) && pages.every(Array.isArray);
    }) &&
    manifest.lengths.settings[0]?.length > 0;
  if (!isWhole) throw new Problem('damaged');
  return manifest;
};

export const lengthsOfPage = ({lengths}, {type, page}) =>
  lengths[type][page] ?? [];

export const keysOfPage = (manifest, place) =>
  lengthsOfPage(manifest, place).map((_, piece) =>
    pieceKey(manifest.generation, place.type, place.page, piece),
  );

export const pagesIn = (manifest, types = RECORD_TYPES) =>
  types.flatMap(type =>
    manifest.lengths[type].map((_, page) => ({type, page})),
  );

// `lengths` are what the manifest says of these pieces.
export const parsePage = (texts, lengths) => {
  if (texts.some((text, piece) => text?.length !== lengths[piece])) {
    throw new Problem('damaged');
  }
  const records = texts.length ? parseStored(texts.join('')) : [];
  if (!Array.isArray(records) || records.includes(null))
    throw new Problem('damaged');
  return records;
};

const cut = text => {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half an emoji would not survive the trip through UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
};

// The entries that store these pages, and the manifest that then describes the
// disk. A piece that is no longer needed is blanked in the same batch.
export const encodePages = (manifest, pages) => {
  const lengths = {...manifest.lengths};
  const entries = {};
  for (const {type, page, records} of pages) {
    for (const key of keysOfPage(manifest, {type, page})) entries[key] = '';
    const pieces = records.length ? cut(JSON.stringify(records)) : [];
    pieces.forEach((text, piece) => {
      entries[pieceKey(manifest.generation, type, page, piece)] = text;
    });
    if (lengths[type] === manifest.lengths[type])
      lengths[type] = lengths[type].slice();
    while (lengths[type].length < page) lengths[type].push([]);
    lengths[type][page] = pieces.map(text => text.length);
  }
  return {entries, manifest: {...manifest, lengths}};
};
