import {useEffect, useMemo} from 'react';
import {
  getDayReportsOptions,
  useDayCountsQuery,
  useDayReportsQuery,
} from '@api/queries/calendar';
import {useHolidays} from '@api/queries/holidays';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useToday} from '@hooks/useToday';
import {addDays, getWeekStart} from '@utils/dates';
import {
  filterReports,
  groupReportsBySession,
  toCalendarFilter,
  type FilterChoice,
} from './mappers';
import {buildSchedule, findReportDay} from './schedule';

/** `chosenDate` is the user's pick. Without one, the next day that has reports is shown. */
export function useUpcomingReports(
  choice: FilterChoice,
  chosenDate: string | undefined,
) {
  const {api, queryClient} = useRuntime();
  const today = useToday();
  const favorites = useFavoriteSymbols();
  const holidays = useHolidays();
  const countsQuery = useDayCountsQuery(toCalendarFilter(choice, favorites));
  const favoriteCountsQuery = useDayCountsQuery(
    toCalendarFilter('favorites', favorites),
  );
  const dayCounts = countsQuery.data?.items;
  const favoriteDays =
    favorites.size > 0 ? favoriteCountsQuery.data?.items : undefined;

  const weeks = useMemo(
    () =>
      buildSchedule({
        today,
        dayCounts,
        favoriteDays: favoriteDays ?? [],
        holidays,
      }),
    [today, dayCounts, favoriteDays, holidays],
  );
  const chosenDay = weeks
    .flatMap(week => week.days)
    .find(({date}) => date === chosenDate);
  const date = chosenDay?.date ?? findReportDay(weeks, today)?.date ?? today;
  const week = weeks.find(({startDate}) => startDate === getWeekStart(date));

  const dayQuery = useDayReportsQuery(date);
  const isAwaitingCounts = !chosenDay && countsQuery.isPending;
  const reports = isAwaitingCounts ? undefined : dayQuery.data?.items;
  const sections = useMemo(
    () =>
      groupReportsBySession(
        filterReports(reports ?? [], choice, favorites),
        favorites,
      ),
    [reports, choice, favorites],
  );

  // The rest of the visible week then opens at once, offline too.
  useEffect(() => {
    for (const day of week?.days.filter(({reportCount}) => reportCount) ?? []) {
      queryClient.prefetchQuery(getDayReportsOptions(api, day.date));
    }
  }, [api, queryClient, week]);

  const {dataUpdatedAt, error, isFetching, isStale} = dayQuery;
  return {
    today,
    date,
    weeks,
    holiday: week?.days.find(day => day.date === date)?.holiday,
    nextReportDay: findReportDay(weeks, addDays(date, 1)),
    sections,
    query: {
      data: reports,
      dataUpdatedAt,
      error,
      isFetching,
      isStale,
      refetch: () => Promise.all([dayQuery.refetch(), countsQuery.refetch()]),
    },
  };
}
