import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {CONTROL_RADIUS, MOTION_DURATION_MS} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {listStripDays, type ScheduleWeek} from '../schedule';
import {DayCell} from './DayCell';

interface WeekPageProps {
  week: ScheduleWeek;
  width: number;
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

export const WeekPage = memo(function WeekPageContent({
  week,
  width,
  today,
  selectedDate,
  onSelect,
}: WeekPageProps) {
  const styles = useStyles();
  const days = listStripDays(week, selectedDate);
  const selectedIndex = days.findIndex(({date}) => date === selectedDate);
  const cellWidth = width / days.length;
  return (
    <View
      role="radiogroup"
      aria-hidden={selectedIndex < 0}
      style={[styles.page, {width}]}>
      {selectedIndex >= 0 && (
        <Highlight width={cellWidth} offset={selectedIndex * cellWidth} />
      )}
      {days.map(day => (
        <DayCell
          key={day.date}
          day={day}
          variant="strip"
          isSelected={day.date === selectedDate}
          isToday={day.date === today}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});

function Highlight({width, offset}: {width: number; offset: number}) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(offset, {duration: MOTION_DURATION_MS})},
    ],
  }));
  return <Animated.View style={[styles.highlight, {width}, slideStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  page: {flexDirection: 'row'},
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.accent,
  },
}));
