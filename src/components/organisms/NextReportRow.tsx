import {memo, type ReactNode} from 'react';
import {t} from 'i18next';
import type {CompanyOverview} from '@api/schema';
import {Text} from '@components/atoms/Text';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {formatDate} from '@utils/dates';
import {formatMove, formatSession} from '@utils/reports';

interface NextReportRowProps {
  company: CompanyOverview;
  isFavorite?: boolean;
  onPress(symbol: string): void;
  accessory?: ReactNode;
}

function listScheduleLines({
  isCovered,
  nextReport,
}: CompanyOverview): [string | null, string] {
  if (!isCovered) {
    return [null, t('report.noLongerCovered')];
  }
  if (nextReport === null) {
    return [null, t('report.noDate')];
  }
  return [
    formatDate(nextReport.date, 'weekdayMonthDay'),
    formatMove(nextReport) ?? formatSession(nextReport),
  ];
}

/** A company with the date of its next report. */
export const NextReportRow = memo(function NextReportRowContent({
  company,
  ...rowProps
}: NextReportRowProps) {
  const [date, detail] = listScheduleLines(company);
  return (
    <CompanyRow
      {...rowProps}
      symbol={company.symbol}
      subtitle={company.name}
      logoUrl={company.logoUrl}
      spokenDetails={[date, detail].filter(Boolean).join(', ')}
      trailing={
        <>
          {date && (
            <Text variant="label" weight="bold">
              {date}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </>
      }
    />
  );
});
