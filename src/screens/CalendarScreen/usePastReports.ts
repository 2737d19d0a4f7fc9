import {useMemo} from 'react';
import {useBeatRateQuery, usePastReportsQuery} from '@api/queries/calendar';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {usePreference} from '@hooks/usePreference';
import {useToday} from '@hooks/useToday';
import {getPastWindowStart} from '@utils/pastWindow';
import {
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

  const sections = useMemo(() => {
    // A cached page can predate the window, and today's page includes reports still to come.
    const startDate = getPastWindowStart(window, today);
    const reports = (data?.pages ?? [])
      .flatMap(page => page.items)
      .filter(
        ({date, status}) =>
          date >= startDate && (date < today || status === 'reported'),
      );
    return groupReportsByDate(reports, favorites, today, hasNextPage);
  }, [data, favorites, hasNextPage, today, window]);

  return {window, setWindow, query, beatRateQuery, sections};
}
