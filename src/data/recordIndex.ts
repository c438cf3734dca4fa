export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the value for `key`, or throws an error that names `keyName` and `key`. */
export function getRequired<Value>(
  index: ReadonlyMap<string, Value>,
  key: string,
  keyName: string,
): Value {
  const value = index.get(key);
  if (value === undefined) throw new Error(`Unknown ${keyName} "${key}"`);
  return value;
}
