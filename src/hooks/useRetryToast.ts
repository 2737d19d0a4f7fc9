import {useEffect, useRef} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import type {QueryStatus} from '@api/QueryStatus';
import {useIsOffline} from './useIsOffline';
import {useShowToast} from './useShowToast';

/** Offers a retry, once per failure, when the visible screen cannot refresh its cached content. */
export function useRetryToast(query: QueryStatus): void {
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline(query);
  const hasData = query.dataUpdatedAt > 0;
  const {error, refetch} = query;
  const reportedError = useRef<Error>(null);

  useEffect(() => {
    const isNewError = error !== null && error !== reportedError.current;
    reportedError.current = error;
    if (isNewError && hasData && isFocused && !isOffline) {
      showToast({
        message: t('common.refreshFailed', {reason: getErrorText(error)}),
        action: {label: t('common.retry'), onPress: () => refetch()},
      });
    }
  }, [error, hasData, isFocused, isOffline, refetch, showToast]);
}
