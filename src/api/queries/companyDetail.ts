import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {getBody} from '../client';

/** `symbol` may be any spelling. The reply holds the canonical one. */
export function useCompanyQuery(symbol: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['companies', 'detail', symbol],
    queryFn: () =>
      getBody(api.GET('/companies/{symbol}', {params: {path: {symbol}}})),
  });
}

export function useCandlesQuery(symbol: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['candles', symbol],
    queryFn: () =>
      getBody(
        api.GET('/companies/{symbol}/candles', {params: {path: {symbol}}}),
      ),
  });
}
