import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {QueryStatus} from '@api/QueryStatus';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {CARD_GAP, GUTTER} from '@constants/theme';
import {useServices} from '@context/RuntimeContext';
import {useIsOffline} from '@hooks/useIsOffline';
import {useRetryToast} from '@hooks/useRetryToast';
import {formatTime} from '@utils/dates';

/** Says that cached content is not current: the offline bar, or a retry toast after a failure. */
export function QueryNotice({query}: {query: QueryStatus}) {
  const {clock} = useServices();
  const isOffline = useIsOffline(query);
  useRetryToast(query);

  if (query.dataUpdatedAt === 0 || !isOffline) {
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
