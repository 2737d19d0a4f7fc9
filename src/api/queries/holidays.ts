import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import bundledHolidays from '@data/holidays.json';
import {getBody} from '../client';
import type {Holiday} from '../schema';

/** The server's table once it has loaded, and the bundled one until then. */
export function useHolidays(): Holiday[] {
  const {api} = useRuntime();
  const {data} = useQuery({
    queryKey: ['holidays'],
    queryFn: () => getBody(api.GET('/holidays')),
    staleTime: 24 * 60 * 60 * 1000,
  });
  return data?.items ?? (bundledHolidays as Holiday[]);
}
