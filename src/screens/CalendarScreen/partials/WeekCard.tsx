import {useEffect, useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import {t} from 'i18next';
import type {Holiday} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {GUTTER} from '@constants/theme';
import {formatWeek, getWeekStart} from '@utils/dates';
import {formatReportCount} from '@utils/reports';
import {getWeekEntryDate, type ScheduleWeek} from '../schedule';
import {WeekPage} from './WeekPage';

const CARD_PADDING = 10;

interface WeekCardProps {
  weeks: ScheduleWeek[];
  today: string;
  selectedDate: string;
  holiday: Holiday | undefined;
  onSelect(date: string): void;
}

function formatWeekTitle(
  {startDate, days}: ScheduleWeek,
  today: string,
): string {
  const title = formatWeek(startDate, today);
  if (days[0]?.reportCount === null) {
    return title;
  }
  const count = days.reduce((total, day) => total + (day.reportCount ?? 0), 0);
  // A no-break space keeps the count with its noun when the title wraps.
  return `${title} · ${formatReportCount(count).replace(' ', '\u00a0')}`;
}

/** The date strip: one page per week, changed by a swipe or the arrows. */
export function WeekCard({
  weeks,
  today,
  selectedDate,
  holiday,
  onSelect,
}: WeekCardProps) {
  const pagerRef = useRef<ScrollView>(null);
  const pageWidth = useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING);
  const weekStart = getWeekStart(selectedDate);
  const weekIndex = weeks.findIndex(({startDate}) => startDate === weekStart);
  const week = weeks[weekIndex];

  function showSelectedWeek() {
    pagerRef.current?.scrollTo({x: weekIndex * pageWidth, animated: false});
  }
  useEffect(showSelectedWeek, [weekIndex, pageWidth]);

  function selectWeek(index: number) {
    const targetWeek = weeks[index];
    if (targetWeek && index !== weekIndex) {
      onSelect(getWeekEntryDate(targetWeek, today));
    }
  }

  function handleScroll({contentOffset}: NativeScrollEvent) {
    const index = Math.round(contentOffset.x / pageWidth);
    if (Math.abs(contentOffset.x - index * pageWidth) < 1) {
      selectWeek(index);
    }
  }

  return (
    <>
      <Card variant="hero" style={styles.card}>
        <View style={styles.titleLine}>
          <Text
            variant="overline"
            color="accent"
            isCompact
            style={styles.title}>
            {week && formatWeekTitle(week, today)}
          </Text>
          <IconButton
            icon="chevron-left"
            color="onHeroMuted"
            label={t('calendar.previousWeek')}
            onPress={() => selectWeek(weekIndex - 1)}
            isDisabled={weekIndex === 0}
            isPlain
          />
          <IconButton
            icon="chevron-right"
            color="onHeroMuted"
            label={t('calendar.followingWeek')}
            onPress={() => selectWeek(weekIndex + 1)}
            isDisabled={weekIndex === weeks.length - 1}
            isPlain
          />
        </View>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={event => handleScroll(event.nativeEvent)}
          onContentSizeChange={showSelectedWeek}>
          {weeks.map((pageWeek, index) =>
            Math.abs(index - weekIndex) > 2 ? (
              <View key={pageWeek.startDate} style={{width: pageWidth}} />
            ) : (
              <WeekPage
                key={pageWeek.startDate}
                week={pageWeek}
                width={pageWidth}
                today={today}
                selectedDate={selectedDate}
                onSelect={onSelect}
              />
            ),
          )}
        </ScrollView>
      </Card>
      {holiday && (
        <NoticeStrip
          tone="neutral"
          icon="bank-outline"
          message={t(
            holiday.type === 'closed'
              ? 'calendar.marketClosed'
              : 'calendar.earlyClose',
            {
              holiday: holiday.name,
            },
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, paddingTop: 0, gap: 0},
  titleLine: {flexDirection: 'row', alignItems: 'center', marginRight: -8},
  title: {flex: 1, marginLeft: GUTTER - CARD_PADDING},
});
