export class MemoryStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.values.set(key, value);
  removeItem = async (key: string) => void this.values.delete(key);
  getAllKeys = async () => [...this.values.keys()];
}
