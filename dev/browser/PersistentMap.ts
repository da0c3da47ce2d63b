/** A map that localStorage keeps across reloads, under `storageKey`. */
export class PersistentMap extends Map<string, string> {
  constructor(private readonly storageKey: string) {
    super();
    const entries: [string, string][] = JSON.parse(
      localStorage.getItem(storageKey) ?? '[]',
    );
    for (const [key, value] of entries) {
      super.set(key, value);
    }
  }

  override set(key: string, value: string): this {
    super.set(key, value);
    this.saveEntries();
    return this;
  }

  override delete(key: string): boolean {
    const isDeleted = super.delete(key);
    this.saveEntries();
    return isDeleted;
  }

  private saveEntries(): void {
    localStorage.setItem(this.storageKey, JSON.stringify([...this]));
  }
}
