const values = new Map()
const bytes = (entries) => entries.reduce((sum, [, text]) => sum + Buffer.byteLength(text), 0)

export const storage = {
  values,
  capacity: 0,
  /** The name of a native call that fails, as when the database is locked. */
  failing: null,
  reset() {
    values.clear()
    storage.failing = null
    storage.capacity = 6_000_000
  },
  /** As an earlier run of the app would have stored it. */
  putRecord: (name, value) => values.set(`record/${name}`, JSON.stringify({version: 1, value})),
  record: (name) => JSON.parse(values.get(`record/${name}`) ?? '{}').value,
}

/** AsyncStorage within Android's limits, the stricter of the two. */
export const native = {
  async getAllKeys() {
    if (storage.failing === 'getAllKeys') throw new Error('database is locked')
    return [...values.keys()]
  },
  async getItem(key) {
    if (storage.failing === 'getItem') throw new Error('database is locked')
    const text = values.get(key) ?? null
    if (text && Buffer.byteLength(text) > 2_000_000) throw new Error('Row too big for CursorWindow')
    return text
  },
  async multiSet(entries) {
    if (bytes([...new Map([...values, ...entries])]) > storage.capacity) {
      throw new Error('database or disk is full')
    }
    for (const [key, text] of entries) values.set(key, text)
  },
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
}
