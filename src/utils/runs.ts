export type Run<Item> = { item: Item; firstIndex: number; count: number };

/** Collapses consecutive items that have the same key into one run. */
export function groupIntoRuns<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string = String
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  items.forEach((item, index) => {
    const lastRun = runs.at(-1);
    if (lastRun && getKey(lastRun.item) === getKey(item)) lastRun.count += 1;
    else runs.push({ item, firstIndex: index, count: 1 });
  });
  return runs;
}
