import {t} from 'i18next';
import type {CompanyDetail} from '@api/schema';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {AlertPermissionNotice} from '@components/organisms/AlertPermissionNotice';
import {useToday} from '@hooks/useToday';
import {formatDate} from '@utils/dates';
import {
  formatFiscalPeriod,
  isAwaitingResults,
  isRecentResult,
} from '@utils/reports';
import {NextReportCard} from './NextReportCard';
import {QuoteCard} from './QuoteCard';
import {RecentResultCard} from './RecentResultCard';

/** Everything above the tabs. */
export function CompanySummary({company}: {company: CompanyDetail}) {
  const today = useToday();
  const recentResult = company.reports.find(report =>
    isRecentResult(report, today),
  );
  const awaitedReport = company.reports.find(report =>
    isAwaitingResults(report, today),
  );
  return (
    <>
      <AlertPermissionNotice symbol={company.symbol} />
      {!company.isCovered && (
        <NoticeStrip
          tone="warning"
          icon="information"
          message={t('company.notCovered', {symbol: company.symbol})}
        />
      )}
      {recentResult && <RecentResultCard report={recentResult} />}
      <QuoteCard company={company} />
      {awaitedReport && (
        <NoticeStrip
          tone="warning"
          icon="timer-sand"
          message={t('company.awaiting', {
            period: formatFiscalPeriod(awaitedReport),
            date: formatDate(awaitedReport.date, 'weekdayMonthDay'),
          })}
        />
      )}
      <NextReportCard company={company} today={today} />
    </>
  );
}
