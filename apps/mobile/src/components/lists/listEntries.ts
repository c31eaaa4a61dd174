export type ListEntry<Item> =
  | { readonly type: 'label'; readonly key: string; readonly label: string }
  | {
      readonly type: 'row';
      readonly key: string;
      readonly item: Item;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

/** Flattens items into section labels and rows. Consecutive items with one label are a section. */
export function buildListEntries<Item extends { readonly id: string | number }>(
  items: readonly Item[],
  getSectionLabel?: (item: Item) => string
): ListEntry<Item>[] {
  const labels = items.map((item) => getSectionLabel?.(item) ?? '');
  return items.flatMap((item, index): ListEntry<Item>[] => {
    const label = labels[index];
    const isFirst = label !== labels[index - 1];
    const isLast = label !== labels[index + 1];
    const row = { type: 'row', key: String(item.id), item, isFirst, isLast } as const;
    return isFirst && label ? [{ type: 'label', key: `label-${item.id}`, label }, row] : [row];
  });
}
