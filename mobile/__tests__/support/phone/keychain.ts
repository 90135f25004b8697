const values = new Map()

export const keychain = {
  values,
  unreadable: false,
  reset() {
    values.clear()
    keychain.unreadable = false
  },
}

export const native = {
  async getValueWithKeyAsync(key) {
    if (keychain.unreadable) throw new Error('Could not decrypt the value')
    return values.get(key) ?? null
  },
  setValueWithKeyAsync: async (value, key) => void values.set(key, value),
  deleteValueWithKeyAsync: async (key) => void values.delete(key),
}
