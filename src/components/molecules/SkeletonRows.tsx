import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {LOGO_SIZE} from '@components/atoms/LogoTile';
import {Skeleton} from '@components/atoms/Skeleton';
import {RowGroup} from './RowGroup';

export function SkeletonRows({rowCount = 6}: {rowCount?: number}) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} />
            <View style={styles.lines}>
              <Skeleton width="35%" />
              <Skeleton width="70%" height={10} />
            </View>
            <Skeleton width={64} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 13,
  },
  lines: {flex: 1, gap: 8},
});
