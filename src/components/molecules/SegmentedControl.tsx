import {View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {CONTROL_RADIUS} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 3 && styles.narrowSegment,
              isSelected && styles.selectedSegment,
            ]}>
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCompact>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    minWidth: 48,
    paddingHorizontal: 7,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowSegment: {paddingHorizontal: 3},
  selectedSegment: {
    backgroundColor: colors.trackThumb,
    boxShadow: '0 2px 5px rgba(0, 0, 0, 0.07)',
  },
}));
