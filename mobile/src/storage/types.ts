/** JSON that survives a restart. A write is on disk when it returns. */
export interface DeviceStore {
  find<Value>(key: string): Value | undefined;
  /** The values whose keys start with the prefix, in the order of their keys. */
  list<Value>(prefix: string): Value[];
  save(key: string, value: unknown): void;
  remove(key: string): void;
  removeAll(prefix: string): void;
}
