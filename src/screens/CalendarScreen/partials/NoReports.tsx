import {t} from 'i18next';
import type {ButtonProps} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {formatDate} from '@utils/dates';
import type {CalendarState} from '../useCalendarScreen';

function getNextAction(calendar: CalendarState): ButtonProps {
  const nextReportDate = calendar.upcoming.nextReportDay?.date;
  if (calendar.mode === 'upcoming' && nextReportDate) {
    return {
      label: t('calendar.goToDate', {
        date: formatDate(nextReportDate, 'weekdayMonthDay'),
      }),
      onPress: () => calendar.setChosenDate(nextReportDate),
    };
  }
  if (calendar.choice !== 'all') {
    return {
      label: t('calendar.showAll'),
      onPress: () => calendar.setChoice('all'),
    };
  }
  return calendar.mode === 'past'
    ? {
        label: t('calendar.showUpcoming'),
        onPress: () => calendar.setMode('upcoming'),
      }
    : {label: t('calendar.showPast'), onPress: () => calendar.setMode('past')};
}

export function NoReports({calendar}: {calendar: CalendarState}) {
  const isPast = calendar.mode === 'past';
  const date = formatDate(calendar.upcoming.date, 'weekdayMonthDay');
  const unfilteredBody = t(
    isPast ? 'calendar.emptyPastBody' : 'calendar.emptyDayBody',
  );
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={
        isPast
          ? t('calendar.emptyPastTitle')
          : t('calendar.emptyDayTitle', {date})
      }
      body={
        calendar.choice === 'all'
          ? unfilteredBody
          : t('calendar.emptyFilterBody')
      }
      actions={[getNextAction(calendar)]}
    />
  );
}
