import {useEffect, useState} from 'react';
import {useRoute, type RouteProp} from '@react-navigation/native';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {usePreference} from '@hooks/usePreference';
import type {TabParamList} from '@navigation/routes';
import {useCompanySearch} from './useCompanySearch';
import {usePastReports} from './usePastReports';
import {useUpcomingReports} from './useUpcomingReports';

export type CalendarState = ReturnType<typeof useCalendarScreen>;

export function useCalendarScreen() {
  const {params} = useRoute<RouteProp<TabParamList, 'Calendar'>>();
  const [mode, setMode] = usePreference('calendarMode');
  const [storedChoice, setChoice] = usePreference('calendarFilter');
  const [chosenDate, setChosenDate] = useState<string>();
  const [search, setSearch] = useState('');
  const hasFavorites = useFavoriteSymbols().size > 0;

  const choice =
    storedChoice === 'favorites' && !hasFavorites ? 'all' : storedChoice;

  // A notification or link names a day, which a remembered mode or filter must not hide.
  useEffect(() => {
    if (params?.date) {
      setChosenDate(params.date);
      setMode('upcoming');
      setChoice('all');
      setSearch('');
    }
  }, [params, setChoice, setMode]);

  return {
    mode,
    setMode,
    choice,
    setChoice,
    hasFavorites,
    setChosenDate,
    search,
    setSearch,
    companySearch: useCompanySearch(search),
    upcoming: useUpcomingReports(choice, chosenDate),
    past: usePastReports(choice, mode === 'past'),
  };
}
