import {useMemo} from 'react';
import {
  useBeatRateQuery,
  useDayReportsQuery,
  usePastReportsQuery,
} from '@api/queries/calendar';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {usePreference} from '@hooks/usePreference';
import {useToday} from '@hooks/useToday';
import {getPastWindowStart} from '@utils/pastWindow';
import {
  filterReports,
  groupReportsByDate,
  toCalendarFilter,
  type FilterChoice,
} from './mappers';

export function usePastReports(choice: FilterChoice, isEnabled: boolean) {
  const today = useToday();
  const favorites = useFavoriteSymbols();
  const [window, setWindow] = usePreference('pastWindow');
  const filter = toCalendarFilter(choice, favorites);
  const query = usePastReportsQuery(window, filter, isEnabled);
  const beatRateQuery = useBeatRateQuery(window, filter, isEnabled);
  const {data, hasNextPage} = query;
  const todayReports = useDayReportsQuery(today).data?.items;

  const sections = useMemo(() => {
    if (data === undefined) {
      return [];
    }
    const todayResults = filterReports(
      todayReports ?? [],
      choice,
      favorites,
    ).filter(({status}) => status === 'reported');
    // A cached page can predate the window.
    const startDate = getPastWindowStart(window, today);
    const earlierReports = data.pages
      .flatMap(page => page.items)
      .filter(({date}) => date >= startDate);
    return groupReportsByDate(
      [...todayResults, ...earlierReports],
      favorites,
      today,
      hasNextPage,
    );
  }, [choice, data, favorites, hasNextPage, today, todayReports, window]);

  return {window, setWindow, query, beatRateQuery, sections};
}
