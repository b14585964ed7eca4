/** One JSON value in AsyncStorage; null removes it. */
export const saved = (storage, name) => ({
  read: async () => JSON.parse(await storage.getItem(name)),
  write: value =>
    value === null
      ? storage.removeItem(name)
      : storage.setItem(name, JSON.stringify(value)),
});
