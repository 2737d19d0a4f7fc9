import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {QueryStatus} from '@api/QueryStatus';

/** Screens stay mounted behind others, so returning to one has to refresh its stale data. */
export function useRefetchOnFocus(query: QueryStatus | undefined): void {
  const navigation = useNavigation();
  const refetch =
    query?.isStale && !query.isFetching ? query.refetch : undefined;
  useEffect(
    () => refetch && navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
