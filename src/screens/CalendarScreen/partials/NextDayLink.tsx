import {t} from 'i18next';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {formatDate} from '@utils/dates';
import {formatReportCount} from '@utils/reports';
import type {ScheduleDay} from '../schedule';

interface NextDayLinkProps {
  day: ScheduleDay;
  onSelect(date: string): void;
}

/** Continues from the end of a day's list to the next day that has reports. */
export function NextDayLink({day, onSelect}: NextDayLinkProps) {
  return (
    <RowGroup>
      <MenuRow
        icon="calendar-arrow-right"
        title={t('calendar.nextDay', {
          date: formatDate(day.date, 'weekdayMonthDay'),
        })}
        detail={formatReportCount(day.reportCount ?? 0)}
        onPress={() => onSelect(day.date)}
      />
    </RowGroup>
  );
}
