import {upsert} from '../domain/collections';

// Each record type is a "shelf": a list of pages, each a short list of records.
// Memory and disk have this same shape, so a save copies and writes one page
// however many records there are. Nothing here changes its arguments.

// A parent's children stand on the page with the same number as the parent's.
export const FAMILIES = {
  settings: {pageSize: 1, children: []},
  ingredients: {pageSize: 128, children: []},
  customers: {pageSize: 128, children: []},
  recipes: {pageSize: 16, children: ['recipeLines'], key: 'recipeId'},
  orders: {pageSize: 16, children: ['orderLines', 'payments'], key: 'orderId'},
};

// Left on disk until an order on their page is needed.
export const LAZY_TYPES = FAMILIES.orders.children;

export const RECORD_TYPES = Object.entries(FAMILIES).flatMap(
  ([type, {children}]) => [type, ...children],
);

export const shelvesWith = settings => ({
  ...Object.fromEntries(RECORD_TYPES.map(type => [type, []])),
  settings: [[settings]],
});

// Searches from the end, where the recent records are.
export const locate = (pages, id) => {
  for (let page = pages.length - 1; page >= 0; page--) {
    for (const record of pages[page]) {
      if (record.id === id) return {page, record};
    }
  }
  return null;
};

// The page that holds a record, or that a new one would go on.
export const pageFor = (shelves, type, id) => {
  const pages = shelves[type];
  const last = pages.length - 1;
  const hasRoom = last >= 0 && pages[last].length < FAMILIES[type].pageSize;
  return locate(pages, id)?.page ?? (hasRoom ? last : last + 1);
};

export const withPages = (shelves, pages) => {
  const next = {...shelves};
  for (const {type, page, records} of pages) {
    if (next[type] === shelves[type]) next[type] = shelves[type].slice();
    next[type][page] = records;
  }
  return next;
};

const rewrite = (shelves, type, id, change, children) => {
  const page = pageFor(shelves, type, id);
  const {key} = FAMILIES[type];
  const recordsOf = name => shelves[name][page] ?? [];
  return withPages(shelves, [
    {type, page, records: change(recordsOf(type))},
    ...Object.entries(children).map(([child, records]) => ({
      type: child,
      page,
      records: [
        ...recordsOf(child).filter(other => other[key] !== id),
        ...records,
      ],
    })),
  ]);
};

// Adds or replaces a record. Each list in `children` replaces its own.
export const withRecord = (shelves, type, record, children = {}) =>
  rewrite(
    shelves,
    type,
    record.id,
    records => upsert(records, record),
    children,
  );

export const withoutRecord = (shelves, type, id) =>
  rewrite(
    shelves,
    type,
    id,
    records => records.filter(record => record.id !== id),
    Object.fromEntries(FAMILIES[type].children.map(child => [child, []])),
  );

export const changedPages = (before, after) => {
  const changed = [];
  for (const type of RECORD_TYPES) {
    if (before[type] === after[type]) continue;
    after[type].forEach((records, page) => {
      if (records !== before[type][page]) changed.push({type, page, records});
    });
  }
  return changed;
};
