import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';

/** Returns a stable callback, so memoized rows that receive it do not render again. */
export function useOpenCompany(): (symbol: string) => void {
  const navigation = useNavigation();
  return useCallback(
    symbol => navigation.navigate('Company', {symbol}),
    [navigation],
  );
}
