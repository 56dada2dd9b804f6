/** Like `items.map`, but returns `items` itself when no element changed. */
export function mapShared<Item>(
  items: Item[],
  transform: (item: Item, index: number) => Item
): Item[] {
  const nextItems = items.map(transform);
  const isUnchanged = nextItems.every((item, index) => item === items[index]);
  return isUnchanged ? items : nextItems;
}

export function insertAt<Item>(items: Item[], index: number, item: Item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeAt<Item>(items: Item[], index: number) {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Returns `items` itself when `index` or `index + offset` is out of range. */
export function moveBy<Item>(items: Item[], index: number, offset: number) {
  const item = items[index];
  const targetIndex = index + offset;
  if (item === undefined || targetIndex < 0 || targetIndex >= items.length) {
    return items;
  }
  return insertAt(removeAt(items, index), targetIndex, item);
}
