import { namingStorageErrors } from './storageErrors.js';

/** One JSON value in AsyncStorage; null removes it. */
export const saved = (storage, name) =>
  namingStorageErrors({
    read: async () => JSON.parse(await storage.getItem(name)),
    write: value =>
      value === null
        ? storage.removeItem(name)
        : storage.setItem(name, JSON.stringify(value)),
  });
