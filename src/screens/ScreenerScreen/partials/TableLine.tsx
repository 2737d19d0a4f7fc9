import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCramped} from '@hooks/useIsCramped';
import {COLUMNS, type Column} from '../sorting';

interface TableLineProps {
  renderCell(column: Column, align: 'right' | undefined): ReactNode;
}

/** Lays out six cells in one line, or in two lines of three when the text is large. */
export function TableLine({renderCell}: TableLineProps) {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.line, isCramped && styles.wrappedLine]}>
      {COLUMNS.map((column, index) => {
        const startsLine = index % (isCramped ? 3 : COLUMNS.length) === 0;
        return (
          <View
            key={column}
            style={isCramped ? styles.wrappedCell : columnStyles[column]}>
            {renderCell(column, startsLine ? undefined : 'right')}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  wrappedLine: {flexWrap: 'wrap'},
  wrappedCell: {width: '33.33%'},
});

const columnStyles = StyleSheet.create({
  symbol: {width: '18%'},
  price: {width: '16.5%'},
  changePct: {width: '19%'},
  ma50: {width: '18.5%'},
  rsi14: {width: '11%'},
  distanceFromHighPercent: {width: '17%'},
});
