import {memo} from 'react';
import {View} from 'react-native';
import type {ScreenerRow} from '@api/schema';
import {Text, type TextProps} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {createThemedStyles} from '@context/ThemeContext';
import {describeRow, formatCell} from '../mappers';
import {isOverbought, isOversold} from '../presets';
import type {Column} from '../sorting';
import {TableLine} from './TableLine';

/** Rows reach this far into the card's padding, so that six columns fit a 320-point screen. */
export const ROW_OUTSET = 5;

function getCellTextProps(row: ScreenerRow, column: Column): TextProps {
  switch (column) {
    case 'symbol':
      return {variant: 'caption', weight: 'bold'};
    case 'price':
      return {weight: 'semibold'};
    case 'changePct':
      if (row.changePct === null || row.changePct === 0) {
        return {};
      }
      return {
        weight: 'semibold',
        color: row.changePct > 0 ? 'positive' : 'negative',
      };
    default:
      return {};
  }
}

interface QuoteRowProps {
  row: ScreenerRow;
  onPress(symbol: string): void;
}

export const QuoteRow = memo(function QuoteRowContent({
  row,
  onPress,
}: QuoteRowProps) {
  const styles = useStyles();

  function renderCell(column: Column, align: 'right' | undefined) {
    if (column === 'rsi14' && (isOversold(row) || isOverbought(row))) {
      return (
        <View style={styles.extremeRsi}>
          <Text variant="small" weight="bold" color="warning" isNumeric>
            {formatCell(row, column)}
          </Text>
        </View>
      );
    }
    return (
      <Text
        variant="small"
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
        style={styles.cell}
        {...getCellTextProps(row, column)}>
        {formatCell(row, column)}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={describeRow(row)}
      onPress={() => onPress(row.symbol)}
      style={styles.row}>
      <TableLine renderCell={renderCell} />
      <Text variant="small" color="textMuted" numberOfLines={1}>
        {row.name}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: -ROW_OUTSET, paddingVertical: 11, gap: 1},
  cell: {letterSpacing: -0.4},
  extremeRsi: {
    alignSelf: 'flex-end',
    marginRight: -4,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.warningTint,
  },
}));
