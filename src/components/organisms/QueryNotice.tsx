import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import type {QueryStatus} from '@api/QueryStatus';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {CARD_GAP, GUTTER} from '@constants/theme';
import {useServices} from '@context/RuntimeContext';
import {useIsOffline} from '@hooks/useIsOffline';
import {useShowToast} from '@hooks/useShowToast';
import {formatTime} from '@utils/dates';

/** Says that cached content is not current: the offline bar, or a retry toast after a failure. */
export function QueryNotice({query}: {query: QueryStatus}) {
  const {clock} = useServices();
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

  if (!hasData || !isOffline) {
    return null;
  }
  const time = formatTime(
    query.dataUpdatedAt,
    clock.getTime(),
    clock.getTimeZone(),
  );
  return (
    <View style={styles.bar}>
      <NoticeStrip
        tone="warning"
        icon="cloud-off-outline"
        message={t('common.offlineBar', {time})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: GUTTER, paddingBottom: CARD_GAP},
});
