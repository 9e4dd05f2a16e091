/** A stand-in for AsyncStorage. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: async (key, value) => values.set(key, value),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeItem: async (key) => values.delete(key),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A stand-in for the keychain. */
export function createMemoryTokenStorage() {
  let storedTokens = null;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
    getRefreshHeaders: (tokens) => ({Authorization: `Bearer ${tokens.refreshToken}`}),
  };
}
