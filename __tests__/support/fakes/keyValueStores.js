// Some Android phones cannot read back a larger value.
const MAX_VALUE_BYTES = 1024 * 1024;

const checkValue = value => {
  if (typeof value !== 'string') {
    throw new Error('A stored value must be a string');
  }
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
};

// A database of async-storage 3, in memory, that can be made to fail.
export const createFakeStore = () => {
  let failure = null;

  const call = async operation => {
    store.calls += 1;
    const isChosen = store.calls === failure?.call;
    const isCutOff = failure?.cutOff && store.calls > failure.call;
    if (!isChosen && !isCutOff) {
      return operation();
    }
    if (isChosen && failure.applied) {
      operation();
    }
    throw new Error('database or disk is full');
  };

  const read = key => store.data.get(key) ?? null;
  const write = entries => {
    entries.forEach(([, value]) => checkValue(value));
    entries.forEach(([key, value]) => store.data.set(key, value));
  };
  const remove = keys => keys.forEach(key => store.data.delete(key));

  const store = {
    data: new Map(),
    calls: 0,

    getItem: key => call(() => read(key)),
    setItem: (key, value) => call(() => write([[key, value]])),
    removeItem: key => call(() => remove([key])),
    getMany: keys =>
      call(() => Object.fromEntries(keys.map(key => [key, read(key)]))),
    setMany: entries => call(() => write(Object.entries(entries))),
    removeMany: keys => call(() => remove(keys)),
    getAllKeys: () => call(() => [...store.data.keys()]),
    clear: () => call(() => store.data.clear()),

    // Fails the nth call from now, counting from 1. With `applied` that call
    // takes effect first; with `cutOff` every later call fails too.
    failOn: (n, {applied = false, cutOff = false} = {}) => {
      failure = {call: store.calls + n, applied, cutOff};
    },
    heal: () => {
      failure = null;
    },
  };
  return store;
};

const databases = new Map();

export const fakeDatabase = name => {
  if (!databases.has(name)) {
    databases.set(name, createFakeStore());
  }
  return databases.get(name);
};

// In place, since the app's modules keep the databases that they opened.
export const emptyDatabases = () =>
  databases.forEach(store => {
    store.data.clear();
    store.calls = 0;
    store.heal();
  });
