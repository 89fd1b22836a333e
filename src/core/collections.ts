export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Orders by code unit, which is chronological for ISO dates. Names need a collator instead. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function mapValues<Source extends object, Result>(
  source: Source,
  transform: (value: Source[keyof Source]) => Result,
): Record<keyof Source, Result> {
  const entries = Object.entries(source).map(([key, value]) => [
    key,
    transform(value as Source[keyof Source]),
  ]);
  return Object.fromEntries(entries) as Record<keyof Source, Result>;
}
