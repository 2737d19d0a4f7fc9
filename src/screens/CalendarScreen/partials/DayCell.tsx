import {StyleSheet} from 'react-native';
import {t} from 'i18next';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {CONTROL_RADIUS} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {formatDate} from '@utils/dates';
import {describeDay, isClosedDay, type ScheduleDay} from '../schedule';

const COLORS = {
  strip: {strong: 'onHero', muted: 'onHeroMuted'},
  month: {strong: 'text', muted: 'textMuted'},
  selected: {strong: 'onAccent', muted: 'onAccent'},
} as const;

interface DayCellProps {
  day: ScheduleDay;
  variant: 'strip' | 'month';
  isSelected: boolean;
  isToday?: boolean;
  onSelect(date: string): void;
}

function formatCount(day: ScheduleDay): string {
  if (day.reportCount) {
    return day.hasFavorites ? `${day.reportCount} ★` : String(day.reportCount);
  }
  return isClosedDay(day) ? t('calendar.closed') : '–';
}

export function DayCell({
  day,
  variant,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps) {
  const themedStyles = useThemedStyles();
  const {strong, muted} = COLORS[isSelected ? 'selected' : variant];
  // The strip draws its own sliding highlight.
  const hasHighlight = isSelected && variant === 'month';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeDay(day)}
      onPress={() => onSelect(day.date)}
      style={[styles.cell, hasHighlight && themedStyles.highlight]}>
      {variant === 'strip' && (
        <Text variant="small" color={muted} numberOfLines={1} isCompact>
          {isToday ? t('common.today') : formatDate(day.date, 'weekday')}
        </Text>
      )}
      <Text
        variant="heading"
        color={day.reportCount === 0 ? muted : strong}
        isNumeric
        isCompact>
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
      <Text
        variant="tab"
        weight="regular"
        color={muted}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact>
        {formatCount(day)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, alignItems: 'center', paddingVertical: 8, gap: 1},
});

const useThemedStyles = createThemedStyles(colors => ({
  highlight: {borderRadius: CONTROL_RADIUS, backgroundColor: colors.accent},
}));
