import { startOfDay } from 'date-fns/startOfDay';

export interface DayGroup<Item> {
  /** Unix time of local midnight. */
  dayStartMs: number;
  items: Item[];
}

/** Groups by local calendar day, newest day first. Items keep their order within a day. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTimeMs: (item: Item) => number,
): DayGroup<Item>[] {
  const groups = new Map<number, DayGroup<Item>>();
  for (const item of items) {
    const dayStartMs = startOfDay(getTimeMs(item)).getTime();
    const group = groups.get(dayStartMs) ?? { dayStartMs, items: [] };
    group.items.push(item);
    groups.set(dayStartMs, group);
  }
  return [...groups.values()].sort((a, b) => b.dayStartMs - a.dayStartMs);
}
