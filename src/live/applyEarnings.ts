import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {listCompanies} from '@api/cachedCompanies';
import type {CalendarItem, PageCalendarItem} from '@api/schema';

function isListed(report: CalendarItem, date: unknown): boolean {
  return report.date === date && report.status !== 'cancelled';
}

/** Replaces the changed rows of one day's list. A row that joins or leaves it needs a refetch. */
function patchDayList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  page: PageCalendarItem,
  changes: ReadonlyMap<string, CalendarItem>,
): void {
  const [, , date] = queryKey;
  const listedIds = new Set(page.items.map(({id}) => id));
  if (page.items.some(({id}) => changes.has(id))) {
    queryClient.setQueryData(
      queryKey,
      {...page, items: page.items.map(item => changes.get(item.id) ?? item)},
      // The offline bar shows this time, and it applies to the whole list.
      {updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt},
    );
  }
  const hasMembershipChange = [...changes.values()].some(
    report => listedIds.has(report.id) !== isListed(report, date),
  );
  if (hasMembershipChange) {
    queryClient.invalidateQueries({queryKey});
  }
}

/** Brings the cached calendar and companies up to date with the changed `reports`. */
export function applyEarnings(
  queryClient: QueryClient,
  reports: CalendarItem[],
): void {
  const changes = new Map(reports.map(report => [report.id, report]));
  const dayLists = queryClient.getQueriesData<PageCalendarItem>({
    queryKey: ['calendar', 'day'],
  });
  for (const [queryKey, page] of dayLists) {
    if (page) {
      patchDayList(queryClient, queryKey, page, changes);
    }
  }
  queryClient.invalidateQueries({
    queryKey: ['calendar'],
    predicate: ({queryKey}) => queryKey[1] !== 'day',
  });

  const symbols = new Set(reports.map(({symbol}) => symbol));
  queryClient.invalidateQueries({
    queryKey: ['companies'],
    predicate: ({state}) =>
      listCompanies(state.data).some(({symbol}) => symbols.has(symbol)),
  });
}
