import Problem, {attempt} from '../domain/Problem';
import {FIRST_SETTINGS} from '../domain/rules/recordRules';
import {
  emptyManifest,
  encodePages,
  keysOfPage,
  lengthsOfPage,
  MANIFEST_KEY,
  pagesIn,
  parseManifest,
  parsePage,
  parsePieceKey,
} from './pieces';
import {
  changedPages,
  LAZY_TYPES,
  RECORD_TYPES,
  shelvesWith,
  withPages,
} from './shelves';

const LAST_EXPORT_KEY = 'lastExportAt';
const EAGER_TYPES = RECORD_TYPES.filter(type => !LAZY_TYPES.includes(type));
const NO_SHELVES = {...shelvesWith(null), settings: []};

// Older Androids allow 999 variables in one SQLite statement.
const KEYS_PER_CALL = 500;
const PAGES_PER_BATCH = 16;

const batchesOf = (items, size) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

// The records on a key-value store. The caller makes one call at a time.
export const createDisk = store => {
  let manifest = null;
  // A write that reported failure may still have landed, so the next write
  // stores its pages again.
  let unsure = [];
  // Whether the manifest on disk is known to be the one above.
  let isInStep = false;

  const storedPieces = async () =>
    (await store.getAllKeys()).map(parsePieceKey).filter(Boolean);

  const remove = async keys => {
    for (const batch of batchesOf(keys, KEYS_PER_CALL))
      await store.removeMany(batch);
  };

  const adopt = stored => {
    manifest = stored;
    unsure = [];
    isInStep = true;
  };

  // One transaction holds the pages and the manifest that names them.
  const commit = async (base, pages) => {
    const next = encodePages(base, pages);
    isInStep = false;
    await store.setMany({
      ...next.entries,
      [MANIFEST_KEY]: JSON.stringify(next.manifest),
    });
    adopt(next.manifest);
  };

  const read = async places => {
    const keys = places.map(place => keysOfPage(manifest, place));
    const texts = {};
    for (const batch of batchesOf(keys.flat(), KEYS_PER_CALL)) {
      Object.assign(texts, await store.getMany(batch));
    }
    return places.map((place, at) => ({
      ...place,
      records: parsePage(
        keys[at].map(key => texts[key]),
        lengthsOfPage(manifest, place),
      ),
    }));
  };

  // Removes what the manifest no longer names, and checks that the rest is there.
  const tidy = async () => {
    const wanted = new Set(
      pagesIn(manifest).flatMap(place => keysOfPage(manifest, place)),
    );
    const present = (await storedPieces()).map(({key}) => key);
    const spare = present.filter(key => !wanted.has(key));
    if (present.length - spare.length < wanted.size)
      throw new Problem('damaged');
    // Spare pieces only take up room, and the next launch tries again.
    if (isInStep) await remove(spare).catch(() => {});
  };

  // After a failed restore. Resolves with true if its last write landed all the
  // same. Otherwise it gives the room back at once, as the disk may be full.
  const settle = async generation => {
    const text = await store.getItem(MANIFEST_KEY);
    const stored = attempt(() => parseManifest(text));
    if (stored.generation === generation) {
      adopt(stored);
      return true;
    }
    const staged = (await storedPieces()).filter(
      piece => piece.generation === generation,
    );
    await remove(staged.map(({key}) => key));
    return false;
  };

  return {
    read,
    tidy,

    async open() {
      const found = await store.getMany([MANIFEST_KEY, LAST_EXPORT_KEY]);
      const lastExportAt = found[LAST_EXPORT_KEY];
      if (found[MANIFEST_KEY] !== null) {
        adopt(parseManifest(found[MANIFEST_KEY]));
        const pages = await read(pagesIn(manifest, EAGER_TYPES));
        return {shelves: withPages(NO_SHELVES, pages), lastExportAt};
      }
      if ((await storedPieces()).length) throw new Problem('damaged');
      const shelves = shelvesWith(FIRST_SETTINGS);
      await commit(emptyManifest(1), changedPages(NO_SHELVES, shelves));
      return {shelves, lastExportAt};
    },

    async save(before, after) {
      const changed = changedPages(before, after);
      const isChanged = ({type, page}) =>
        changed.some(one => one.type === type && one.page === page);
      unsure = [...unsure.filter(place => !isChanged(place)), ...changed];
      await commit(
        manifest,
        unsure.map(({type, page}) => ({
          type,
          page,
          records: after[type][page] ?? [],
        })),
      );
    },

    // Writes everything under a new generation of keys, then swaps the manifest.
    // Resolves with the shelves as `open` would give them.
    async replace(shelves, pace) {
      const generation =
        (await storedPieces()).reduce(
          (last, piece) => Math.max(last, piece.generation),
          manifest?.generation ?? 0,
        ) + 1;
      // The settings go in last, so they mark a generation as complete.
      const [settings, ...pages] = changedPages(NO_SHELVES, shelves);
      let staged = emptyManifest(generation);
      try {
        for (const batch of batchesOf(pages, PAGES_PER_BATCH)) {
          const next = encodePages(staged, batch);
          await store.setMany(next.entries);
          staged = next.manifest;
          await pace(batch.length / pages.length);
        }
        await commit(staged, [settings]);
      } catch (error) {
        if (!(await settle(generation).catch(() => false))) throw error;
      }
      await tidy().catch(() => {});
      return {
        ...shelves,
        ...Object.fromEntries(LAZY_TYPES.map(type => [type, []])),
      };
    },

    noteExport: time => store.setItem(LAST_EXPORT_KEY, time),
  };
};
