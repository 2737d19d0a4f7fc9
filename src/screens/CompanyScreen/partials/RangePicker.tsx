import {View} from 'react-native';
import {t} from 'i18next';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {TOUCH_TARGET} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {PRICE_RANGES, type PriceRange} from '../priceSeries';

interface RangePickerProps {
  value: PriceRange;
  onChange(value: PriceRange): void;
}

export function RangePicker({value, onChange}: RangePickerProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('company.rangeLabel')}
      style={styles.row}>
      {PRICE_RANGES.map(range => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          aria-label={t(`company.range.${range}`)}
          onPress={() => onChange(range)}
          style={styles.option}>
          <View style={[styles.pill, range === value && styles.selectedPill]}>
            <Text
              variant="label"
              color={range === value ? 'onAccent' : 'onHeroMuted'}
              isCompact>
              {range}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  option: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  pill: {paddingHorizontal: 17, paddingVertical: 5, borderRadius: 18},
  selectedPill: {backgroundColor: colors.accent},
}));
