export interface Extremes<Item> {
  min: Item;
  max: Item;
}

/** The first items with the lowest and the highest value. `items` must not be empty. */
export function findExtremes<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Extremes<Item> {
  let [min] = items;
  let max = min;
  let minValue = getValue(min);
  let maxValue = minValue;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) [min, minValue] = [item, value];
    if (value > maxValue) [max, maxValue] = [item, value];
  }
  return { min, max };
}
