import QuickLRU from "quick-lru";

/** Makes each value once, and keeps the ones used last. */
export function remembering<Value>(maxSize: number): (key: string, make: () => Value) => Value {
  const kept = new QuickLRU<string, Value>({ maxSize });
  return (key, make) => {
    const value = kept.get(key) ?? make();
    kept.set(key, value);
    return value;
  };
}
