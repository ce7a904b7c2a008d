import { isSameDay } from 'date-fns/isSameDay';

interface Day<Item> {
  /** The timestamp of the first item. */
  date: string;
  items: Item[];
}

/** Groups `items`, which are ordered by their timestamps, by day in the phone's time zone. */
export function groupByDay<Item>(items: Item[], getTimestamp: (item: Item) => string): Day<Item>[] {
  const days: Day<Item>[] = [];
  for (const item of items) {
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay.date, getTimestamp(item))) {
      lastDay.items.push(item);
    } else {
      days.push({ date: getTimestamp(item), items: [item] });
    }
  }
  return days;
}
