export function createMemorySecrets() {
  const items = new Map<string, string>();
  return {
    get: async (name: string) => items.get(name) ?? null,
    set: async (name: string, value: string) => void items.set(name, value),
    remove: async (name: string) => void items.delete(name),
    items,
  };
}
