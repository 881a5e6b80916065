/** Keeps values in localStorage. `namespace` separates the ordinary values from the secrets. */
export function createPreviewStorage(namespace) {
  const prefix = `${namespace}/`
  const readValue = (key) => localStorage.getItem(prefix + key)

  const storage = {
    getItem: async (key) => readValue(key),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, readValue(key)])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(prefix + key, value)
    },
    async removeMany(keys) {
      for (const key of keys) localStorage.removeItem(prefix + key)
    }
  }
  return storage
}
