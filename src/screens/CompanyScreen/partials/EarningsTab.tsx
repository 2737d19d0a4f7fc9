import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import type {CompanyDetail, CompanyReport} from '@api/schema';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import {DetailRow} from '@components/molecules/DetailRow';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {useToday} from '@hooks/useToday';
import {formatDate} from '@utils/dates';
import {findGlossaryIndustry, getIndustryIcon} from '@utils/glossary';
import {formatSignedPercent} from '@utils/numbers';
import {
  formatFiscalPeriod,
  getOutcomeBadge,
  isAwaitingResults,
} from '@utils/reports';
import {listResultLines} from '../mappers';
import {EarningsCard} from './EarningsCard';

export function EarningsTab({company}: {company: CompanyDetail}) {
  const navigation = useNavigation();
  const today = useToday();
  const industry = findGlossaryIndustry(company.industry);
  const pastReports = company.reports.filter(
    report => report.status === 'reported' || isAwaitingResults(report, today),
  );
  return (
    <>
      <EarningsCard company={company} />
      {pastReports.length > 0 && (
        <RowGroup>
          {pastReports.map(report => (
            <ResultRow key={report.id} report={report} />
          ))}
        </RowGroup>
      )}
      {industry && (
        <RowGroup>
          <MenuRow
            icon={getIndustryIcon(industry)}
            title={t('company.industryKpis', {industry})}
            description={t('company.industryKpisBody')}
            onPress={() => navigation.navigate('GlossaryIndustry', {industry})}
          />
        </RowGroup>
      )}
    </>
  );
}

function ResultRow({report}: {report: CompanyReport}) {
  const badge =
    report.status === 'reported'
      ? getOutcomeBadge(report)
      : ({label: t('report.awaitingResults'), tone: 'warning'} as const);
  const reaction =
    report.priceReactionPercent !== null &&
    `${t('company.stock')} ${formatSignedPercent(report.priceReactionPercent)}`;
  return (
    <DetailRow
      title={`${formatFiscalPeriod(report)} · ${formatDate(report.date, 'monthDay')}`}
      lines={listResultLines(report)}
      spokenDetails={[badge?.label, reaction].filter(Boolean).join(', ')}
      trailing={
        <>
          {badge && <Badge {...badge} />}
          {reaction && (
            <Text variant="caption" color="textMuted">
              {reaction}
            </Text>
          )}
        </>
      }
    />
  );
}
