import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {TOUCH_TARGET} from '@constants/theme';
import type {Column, Sort} from '../sorting';
import {ROW_OUTSET} from './QuoteRow';
import {TableLine} from './TableLine';

interface SortHeaderProps {
  sort: Sort | null;
  onPress(column: Column): void;
}

export function SortHeader({sort, onPress}: SortHeaderProps) {
  function renderCell(column: Column, align: 'right' | undefined) {
    const direction = sort?.column === column ? sort.direction : undefined;
    const labelKey = direction
      ? (`screener.sorted.${direction}` as const)
      : 'screener.sortBy';
    return (
      <Touchable
        aria-label={t(labelKey, {column: t(`screener.spokenColumn.${column}`)})}
        onPress={() => onPress(column)}
        style={[styles.cell, align && styles.rightCell]}>
        <Text
          variant="tab"
          weight={direction && 'bold'}
          color={direction ? 'primary' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact>
          {t(`screener.column.${column}`)}
        </Text>
        {direction && (
          <View style={styles.arrow}>
            <Icon
              name={direction === 'ascending' ? 'menu-up' : 'menu-down'}
              size={20}
            />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.header}>
      <TableLine renderCell={renderCell} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginHorizontal: -ROW_OUTSET},
  cell: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  rightCell: {alignItems: 'flex-end'},
  arrow: {position: 'absolute', bottom: -1},
});
