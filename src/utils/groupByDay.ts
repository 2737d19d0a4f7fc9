import type {ListSection} from '@components/templates/ListScreen';
import {formatDayHeading} from './dates';
import {groupBy} from './groupBy';

/** One section per date. While `hasMorePages`, the last day is incomplete, so it shows no count. */
export function groupByDay<Item extends {date: string}>(
  items: readonly Item[],
  today: string,
  hasMorePages: boolean,
  formatCount: (count: number) => string,
): ListSection<Item>[] {
  const incompleteDate = hasMorePages ? items.at(-1)?.date : undefined;
  return [...groupBy(items, ({date}) => date)].map(([date, dayItems]) => ({
    key: date,
    header: {
      title: formatDayHeading(date, today),
      detail:
        date === incompleteDate ? undefined : formatCount(dayItems.length),
    },
    items: dayItems,
  }));
}
