import {t} from 'i18next';
import type {CompanyReport} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {StatRow} from '@components/molecules/StatRow';
import {FinalSplit} from '@components/organisms/PredictionPanel/FinalSplit';
import {
  formatCompactDollars,
  formatDollars,
  formatSignedPercent,
} from '@utils/numbers';
import {
  formatFiscalPeriod,
  formatReportTime,
  getOutcomeBadge,
} from '@utils/reports';
import {ReportHeading} from './ReportHeading';

function formatStatLabel(name: string, estimate: string | null): string {
  return estimate === null ? name : `${name} ${t('report.versus', {estimate})}`;
}

export function RecentResultCard({report}: {report: CompanyReport}) {
  const {epsEstimate, revenueEstimate} = report;
  return (
    <Card>
      <ReportHeading
        overline={t('company.justReported', {
          period: formatFiscalPeriod(report),
        })}
        title={formatReportTime(report)}
        badge={getOutcomeBadge(report)}
      />
      <StatRow
        stats={[
          {
            label: formatStatLabel(
              t('report.eps'),
              epsEstimate === null ? null : formatDollars(epsEstimate),
            ),
            value: formatDollars(report.epsActual),
          },
          {
            label: formatStatLabel(
              t('report.revenue'),
              revenueEstimate === null
                ? null
                : formatCompactDollars(revenueEstimate),
            ),
            value: formatCompactDollars(report.revenueActual),
          },
          {
            label: t('company.stock'),
            value:
              report.priceReactionPercent === null
                ? t('company.reactionPending')
                : formatSignedPercent(report.priceReactionPercent),
          },
        ]}
      />
      <FinalSplit eventId={report.id} />
    </Card>
  );
}
