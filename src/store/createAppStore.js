import {configureStore} from '@reduxjs/toolkit';
import {createDisk} from '../storage/createDisk';
import {sessionReducer} from './sessionSlice';
import {shelvesReducer} from './shelvesSlice';

// Runs jobs one after another, whether or not the last one failed.
const createQueue = () => {
  let tail = Promise.resolve();
  return job => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
};

export const createAppStore = (keyValueStore, deviceLocale) =>
  configureStore({
    reducer: {
      shelves: shelvesReducer,
      session: sessionReducer,
      locale: () => deviceLocale,
    },
    middleware: defaults =>
      defaults({
        thunk: {
          extraArgument: {
            keyValueStore,
            disk: createDisk(keyValueStore),
            enqueue: createQueue(),
          },
        },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
