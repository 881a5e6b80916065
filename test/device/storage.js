/** Stores values in `values`, a Map that a test can inspect or hand to a restarted app. */
export function createFakeStorage(values = new Map()) {
  const storage = {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    },
    async removeMany(keys) {
      for (const key of keys) values.delete(key)
    }
  }
  return storage
}
