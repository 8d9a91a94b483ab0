/** An in-memory AsyncStorage. `items` is its content. */
export function createMemoryKeyValueStore(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
  };
}
