import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {addMonths, formatDate, getMonthStart} from '@utils/dates';
import type {ScheduleDay, ScheduleWeek} from '../schedule';
import {DayCell} from './DayCell';

interface MonthPickerProps {
  weeks: ScheduleWeek[];
  selectedDate: string;
  onSelect(date: string): void;
}

function isInMonth({date}: ScheduleDay, monthStart: string): boolean {
  return getMonthStart(date) === monthStart;
}

export function MonthPicker({weeks, selectedDate, onSelect}: MonthPickerProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));

  function listWeeks(month: string): ScheduleWeek[] {
    return weeks.filter(({days}) => days.some(day => isInMonth(day, month)));
  }

  const previousMonth = addMonths(monthStart, -1);
  const followingMonth = addMonths(monthStart, 1);
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => setMonthStart(previousMonth)}
          isDisabled={listWeeks(previousMonth).length === 0}
          isPlain
        />
        <Text
          weight="bold"
          align="center"
          aria-live="polite"
          style={styles.cell}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.followingMonth')}
          onPress={() => setMonthStart(followingMonth)}
          isDisabled={listWeeks(followingMonth).length === 0}
          isPlain
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.days.map(({date}) => (
          <Text
            key={date}
            variant="small"
            color="textMuted"
            align="center"
            isCompact
            style={styles.cell}>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" style={styles.grid}>
        {listWeeks(monthStart).map(({startDate, days}) => (
          <View key={startDate} style={styles.row}>
            {days.map(day =>
              isInMonth(day, monthStart) ? (
                <DayCell
                  key={day.date}
                  day={day}
                  variant="month"
                  isSelected={day.date === selectedDate}
                  onSelect={onSelect}
                />
              ) : (
                <View key={day.date} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  // Five weeks, so that the arrows stay under the finger from month to month.
  grid: {minHeight: 275, marginTop: 6},
});
