import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {CalendarItem} from '@api/schema';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {formatDate} from '@utils/dates';
import {formatCompactDollars, formatDollars} from '@utils/numbers';
import {
  formatMove,
  formatSession,
  getOutcomeBadge,
  isAwaitingResults,
} from '@utils/reports';
import {describeFigures} from './describeFigures';

interface ReportRowProps {
  report: CalendarItem;
  today: string;
  /** Names a result's weekday, for a list that is not grouped by day. */
  hasWeekday?: boolean;
  isFavorite?: boolean;
  onPress(symbol: string): void;
  accessory?: ReactNode;
}

export const ReportRow = memo(function ReportRowContent({
  report,
  today,
  hasWeekday,
  ...rowProps
}: ReportRowProps) {
  const isReported = report.status === 'reported';
  const time = [
    hasWeekday && formatDate(report.date, 'weekday'),
    formatSession(report),
  ]
    .filter(Boolean)
    .join(' · ');
  const note = isAwaitingResults(report, today)
    ? `${t('report.awaitingResults')} · ${formatSession(report)}`
    : formatMove(report);
  const spokenParts = [
    note,
    !isAwaitingResults(report, today) && time,
    getOutcomeBadge(report)?.label,
    describeFigures(report),
  ];
  const noteLine = note && (
    <Text variant="small" weight="semibold" color="warning">
      {note}
    </Text>
  );
  return (
    <CompanyRow
      {...rowProps}
      symbol={report.symbol}
      subtitle={report.name}
      logoUrl={report.logoUrl}
      spokenDetails={spokenParts.filter(Boolean).join(', ')}
      trailing={
        isReported ? (
          <Outcome report={report} time={time} />
        ) : (
          <Estimates report={report} />
        )
      }
      footer={isReported ? <Results report={report} /> : noteLine}
    />
  );
});

function Estimates({report}: {report: CalendarItem}) {
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('report.epsEstimateShort')}{' '}
        <Text variant="body" weight="bold" color="text" isNumeric>
          {formatDollars(report.epsEstimate)}
        </Text>
      </Text>
      <Text variant="caption" color="textMuted">
        {t('report.revenueEstimateShort')}{' '}
        {formatCompactDollars(report.revenueEstimate)}
      </Text>
    </>
  );
}

function Outcome({report, time}: {report: CalendarItem; time: string}) {
  const badge = getOutcomeBadge(report);
  return (
    <>
      {badge && <Badge {...badge} />}
      <Text variant="caption" color="textMuted">
        {time}
      </Text>
    </>
  );
}

function Results({report}: {report: CalendarItem}) {
  return (
    <View style={styles.results}>
      <Result
        label={t('report.eps')}
        actual={report.epsActual}
        estimate={report.epsEstimate}
        format={formatDollars}
      />
      <Result
        label={t('report.revenue')}
        actual={report.revenueActual}
        estimate={report.revenueEstimate}
        format={formatCompactDollars}
      />
    </View>
  );
}

interface ResultProps {
  label: string;
  actual: number | null;
  estimate: number | null;
  format(value: number | null): string;
}

function Result({label, actual, estimate, format}: ResultProps) {
  return (
    <Text variant="small" color="textMuted">
      {label}{' '}
      <Text weight="bold" color="text">
        {format(actual)}
      </Text>
      {estimate !== null &&
        ` ${t('report.versus', {estimate: format(estimate)})}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  results: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
