/** Returns `items[index]` where the caller knows that `index` is in range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined)
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  return item;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a copy of `items` in ascending order of `getKey`. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number
): Item | undefined {
  return sortBy(items, (item) => -getScore(item))[0];
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}
