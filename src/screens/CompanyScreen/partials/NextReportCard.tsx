import {t} from 'i18next';
import type {CalendarItem, CompanyDetail} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {Text} from '@components/atoms/Text';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {StatRow} from '@components/molecules/StatRow';
import {PredictionPanel} from '@components/organisms/PredictionPanel/PredictionPanel';
import {formatCountdown, formatDate} from '@utils/dates';
import {formatCompactDollars, formatDollars} from '@utils/numbers';
import {formatFiscalPeriod, formatMove, formatReportTime} from '@utils/reports';
import {formatTypicalMove} from '../mappers';
import {ReportHeading} from './ReportHeading';

interface NextReportCardProps {
  company: CompanyDetail;
  today: string;
}

export function NextReportCard({company, today}: NextReportCardProps) {
  const {nextReport, nextDividend, isCovered} = company;
  return (
    <Card>
      {nextReport ? (
        <ScheduledReport
          report={nextReport}
          typicalMovePercent={company.typicalMovePercent}
          today={today}
        />
      ) : (
        <>
          <ReportHeading
            overline={t('company.nextReport')}
            title={t(isCovered ? 'report.noDate' : 'report.noLongerCovered')}
          />
          {isCovered && (
            <Text variant="caption" color="textMuted">
              {t('company.noDateBody')}
            </Text>
          )}
        </>
      )}
      {nextDividend && (
        <NoticeStrip
          tone="neutral"
          icon="cash-multiple"
          message={t('company.dividend', {
            date: formatDate(nextDividend.exDate, 'weekdayMonthDay'),
            amount: formatDollars(nextDividend.amount),
          })}
        />
      )}
    </Card>
  );
}

interface ScheduledReportProps {
  report: CalendarItem;
  typicalMovePercent: number | null;
  today: string;
}

function ScheduledReport({
  report,
  typicalMovePercent,
  today,
}: ScheduledReportProps) {
  const move = formatMove(report);
  // A cached reply can name a report whose date has passed.
  const countdown =
    report.date < today
      ? t('report.awaitingResults')
      : formatCountdown(report.date, today);
  return (
    <>
      <ReportHeading
        overline={`${t('company.nextReport')} · ${formatFiscalPeriod(report)}`}
        title={formatReportTime(report)}
        badge={{label: countdown, tone: 'warning'}}
      />
      {move && (
        <NoticeStrip
          tone="warning"
          icon="calendar-arrow-right"
          message={move}
        />
      )}
      <StatRow
        stats={[
          {
            label: t('report.epsEstimateShort'),
            value: formatDollars(report.epsEstimate),
          },
          {
            label: t('report.revenueEstimateShort'),
            value: formatCompactDollars(report.revenueEstimate),
          },
          {
            label: t('company.typicalMove'),
            value: formatTypicalMove(typicalMovePercent),
          },
        ]}
      />
      <Divider />
      <PredictionPanel report={report} />
    </>
  );
}
