import {openKeyValueStore} from './keyValueStore';

const FLAG = 'unlocked';

// The cached purchase. It has a database of its own, which no backup or restore
// touches, and nothing ever takes it back.
export const openEntitlement = () => {
  const database = openKeyValueStore('entitlement');
  const listeners = new Set();
  let grantedSinceLaunch = false;

  return {
    isGranted: async () =>
      (await database.getItem(FLAG).catch(() => null)) === 'true' ||
      grantedSinceLaunch,

    // Resolves whether the flag reached the disk. She has paid either way.
    grant: async () => {
      const saved = await database.setItem(FLAG, 'true').then(
        () => true,
        () => false,
      );
      if (!grantedSinceLaunch) {
        grantedSinceLaunch = true;
        listeners.forEach(listener => listener());
      }
      return saved;
    },

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
