import {t} from 'i18next';
import type {CalendarItem} from '@api/schema';
import type {ScheduledAlert} from '@services/Notifier';
import {addDays, formatDate, getInstant} from '@utils/dates';
import {groupBy} from '@utils/groupBy';
import {buildCalendarUrl, buildCompanyUrl} from '@utils/links';
import {formatDollars} from '@utils/numbers';
import {formatSession} from '@utils/reports';

/** Android holds 50 pending notifications per app, and iOS 64. */
const MAX_PENDING_ALERTS = 50;

const MORNING = {name: 'morning', dayOffset: 0, time: '08:00'};
const EVENING = {name: 'evening', dayOffset: -1, time: '20:00'};
const SESSIONS = ['bmo', 'amc', 'unknown'] as const;

export interface AlertPlanInput {
  reports: CalendarItem[];
  hasEveningReminder: boolean;
  timeZone: string;
  now: number;
}

/** The notifications that should be pending: one per date and time, earliest first. */
export function planAlerts({
  reports,
  hasEveningReminder,
  timeZone,
  now,
}: AlertPlanInput): ScheduledAlert[] {
  const scheduledReports = reports.filter(({status}) => status === 'scheduled');
  const slots = hasEveningReminder ? [EVENING, MORNING] : [MORNING];
  return [...groupBy(scheduledReports, ({date}) => date)]
    .flatMap(([date, dayReports]) =>
      slots.map(({name, dayOffset, time}) => ({
        id: `${date}-${name}`,
        fireAt: getInstant(addDays(date, dayOffset), time, timeZone),
        date,
        dayReports,
      })),
    )
    .filter(({fireAt}) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_PENDING_ALERTS)
    .map(({id, fireAt, date, dayReports}) => ({
      id,
      fireAt,
      ...describeReports(date, dayReports),
    }));
}

function describeReports(
  date: string,
  reports: CalendarItem[],
): Pick<ScheduledAlert, 'title' | 'body' | 'url'> {
  const weekday = formatDate(date, 'weekdayLong');
  const [report] = reports;
  if (report && reports.length === 1) {
    const {symbol, name, session, epsEstimate} = report;
    return {
      title: t(`alerts.notification.title.${session}`, {symbol, weekday}),
      body:
        epsEstimate === null
          ? name
          : t('alerts.notification.body', {
              name,
              estimate: formatDollars(epsEstimate),
            }),
      url: buildCompanyUrl(symbol),
    };
  }
  const groups = groupBy(reports, ({session}) => session);
  const lines = SESSIONS.flatMap(session => {
    const symbols = groups.get(session)?.map(({symbol}) => symbol);
    return symbols
      ? `${formatSession({session})}: ${symbols.sort().join(', ')}`
      : [];
  });
  return {
    title: t('alerts.notification.severalTitle', {
      count: reports.length,
      weekday,
    }),
    body: lines.join('\n'),
    url: buildCalendarUrl(date),
  };
}
