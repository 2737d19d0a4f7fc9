import {ScrollView} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {GUTTER, TOUCH_TARGET} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A single-choice row that scrolls through the gutters to the screen edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}>
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color}>
              {option.label}
              {option.detail && (
                <Text weight="regular" color={isSelected ? color : 'textMuted'}>
                  {` ${option.detail}`}
                </Text>
              )}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: {flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4},
  row: {paddingHorizontal: GUTTER, paddingVertical: 4, gap: 8},
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.surface,
  },
  selectedChip: {backgroundColor: colors.primary},
}));
