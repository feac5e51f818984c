/** An in-memory `KeyValueStore` that records its calls, and fails or delays them on request. */
export function createMemoryStore(entries = new Map()) {
  const store = {
    entries,
    readKeys: [],
    writtenKeys: [],
    isWriteFailing: (_key) => false,
    isReadFailing: (_key) => false,
    getWriteDelayMs: () => 0,

    async get(key) {
      store.readKeys.push(key);
      if (store.isReadFailing(key)) throw new Error(`Read of ${key} failed.`);
      return entries.get(key) ?? null;
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await store.get(key)])),
    async getAllKeys() {
      if (store.isReadFailing('all keys')) throw new Error('Read of the keys failed.');
      return [...entries.keys()];
    },
    set: (key, value) => writeEntry(key, () => entries.set(key, value)),
    remove: (key) => writeEntry(key, () => entries.delete(key)),

    readRecord: (projectId) => JSON.parse(entries.get(`project:${projectId}`) ?? 'null'),
    addRecords: (...projects) =>
      projects.forEach((project) => entries.set(`project:${project.id}`, JSON.stringify(project))),
  };

  async function writeEntry(key, applyWrite) {
    const delayMs = store.getWriteDelayMs();
    if (delayMs === Infinity) await new Promise(() => {});
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (store.isWriteFailing(key)) throw new Error(`Write of ${key} failed.`);
    store.writtenKeys.push(key);
    applyWrite();
  }

  return store;
}
