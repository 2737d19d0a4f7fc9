import {t} from 'i18next';
import type {CompanyOverview} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {planAlerts, type AlertPlanInput} from '@src/alerts/planAlerts';
import {formatTime} from '@utils/dates';
import {getCoveredReport} from '@utils/reports';

export interface AlertRow {
  company: CompanyOverview;
  /** The company's earliest pending notification. */
  fireAt: number | undefined;
  detail: string;
}

function describeMissingAlert({
  isCovered,
  nextReport,
}: CompanyOverview): string {
  if (!isCovered) {
    return t('report.noLongerCovered');
  }
  return t(nextReport ? 'alerts.screen.alreadySent' : 'report.noDate');
}

export function toAlertRow(
  company: CompanyOverview,
  input: Omit<AlertPlanInput, 'reports'>,
): AlertRow {
  const report = getCoveredReport(company);
  const reports = report ? [report] : [];
  const fireAt = planAlerts({...input, reports})[0]?.fireAt;
  const detail =
    fireAt === undefined
      ? describeMissingAlert(company)
      : t('alerts.screen.fireTime', {
          time: formatTime(fireAt, input.now, input.timeZone),
        });
  return {company, fireAt, detail};
}

export function groupAlertRows(
  rows: readonly AlertRow[],
): ListSection<AlertRow>[] {
  const pendingRows = rows
    .filter(({fireAt}) => fireAt !== undefined)
    .sort((first, second) => Number(first.fireAt) - Number(second.fireAt));
  return [
    {
      key: 'pending',
      header: {
        title: t('alerts.screen.pending'),
        detail: String(pendingRows.length),
      },
      items: pendingRows,
    },
    {
      key: 'waiting',
      header: {title: t('alerts.screen.waiting')},
      items: rows.filter(({fireAt}) => fireAt === undefined),
    },
  ];
}
