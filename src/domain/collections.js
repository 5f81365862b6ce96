export const indexById = records =>
  new Map(records.map(record => [record.id, record]));

export const bucketBy = (items, keyOf) => {
  const buckets = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (buckets.has(key)) buckets.get(key).push(item);
    else buckets.set(key, [item]);
  }
  return buckets;
};

export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

// Replaces the item that has the same id, or appends.
export const upsert = (items, item) =>
  items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

// Swaps an item with the one `step` places on, if there is one.
export const nudge = (items, id, step) => {
  const at = items.findIndex(item => item.id === id);
  const [one, other] = [items[at], items[at + step]];
  if (!other) return items;
  return items.map(item =>
    item === one ? other : item === other ? one : item,
  );
};

export const ascendingBy = keyOf => (a, b) => {
  const left = keyOf(a);
  const right = keyOf(b);
  return left < right ? -1 : left > right ? 1 : 0;
};

export const sameData = (a, b) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);
