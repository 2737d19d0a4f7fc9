import {t} from 'i18next';
import type {CompanyDetail, CompanyReport} from '@api/schema';
import type {Tone} from '@components/atoms/tones';
import {buildCompanyUrl} from '@utils/links';
import {
  formatCompactDollars,
  formatDollars,
  formatPercent,
  MISSING_VALUE,
} from '@utils/numbers';
import {formatReportTime} from '@utils/reports';

const INSIGHT_QUARTER_COUNT = 4;

/** "NASDAQ · Mid cap · $8.40B". */
export function formatListing(company: CompanyDetail): string {
  const {exchange, capClass, marketCap} = company;
  return [
    exchange,
    capClass && t(`company.capClass.${capClass}`),
    marketCap !== null && formatCompactDollars(marketCap * 1e6),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatTypicalMove(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `±${formatPercent(percent)}`;
}

function formatComparison(
  label: string,
  actual: number | null,
  estimate: number | null,
  format: (value: number | null) => string,
): string {
  const figure = `${label} ${format(actual)}`;
  return estimate === null
    ? figure
    : `${figure} ${t('report.versus', {estimate: format(estimate)})}`;
}

/** ["EPS $1.46 vs $1.35", "Rev. $2.24B vs $2.19B"]. */
export function listResultLines(report: CompanyReport): string[] {
  return [
    formatComparison(
      t('report.eps'),
      report.epsActual,
      report.epsEstimate,
      formatDollars,
    ),
    formatComparison(
      t('report.revenue'),
      report.revenueActual,
      report.revenueEstimate,
      formatCompactDollars,
    ),
  ];
}

export function buildInsight({
  reports,
  typicalMovePercent,
}: CompanyDetail): {message: string; tone: Tone} | null {
  const results = reports
    .filter(({outcome}) => outcome !== null)
    .slice(0, INSIGHT_QUARTER_COUNT);
  const count = results.length;
  if (count === 0) {
    return null;
  }
  const beatCount = results.filter(({outcome}) => outcome === 'beat').length;
  const record = t('company.beatRecord', {beatCount, count});
  const move = formatTypicalMove(typicalMovePercent);
  return {
    message:
      typicalMovePercent === null
        ? t('company.insight', {record})
        : t('company.insightWithMove', {record, move}),
    tone: beatCount > count / 2 ? 'positive' : 'warning',
  };
}

export function buildShareText({
  symbol,
  name,
  nextReport,
}: CompanyDetail): string {
  const url = buildCompanyUrl(symbol);
  return nextReport
    ? t('company.shareReportText', {
        name,
        symbol,
        time: formatReportTime(nextReport),
        url,
      })
    : t('company.shareText', {name, symbol, url});
}
