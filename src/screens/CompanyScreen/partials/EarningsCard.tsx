import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {CompanyDetail} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {buildEarningsSeries, type Metric} from '../earningsSeries';
import {buildInsight} from '../mappers';
import {EarningsChart} from './EarningsChart';

const METRICS = ['eps', 'revenue'] as const;

export function EarningsCard({company}: {company: CompanyDetail}) {
  const [metric, setMetric] = useState<Metric>('eps');
  const points = buildEarningsSeries(company, metric);
  const insight = buildInsight(company);
  return (
    <Card>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading">
          {t('company.chartHeading')}
        </Text>
        <SegmentedControl
          label={t('company.metricLabel')}
          options={METRICS.map(value => ({
            value,
            label: t(`company.metric.${value}`),
          }))}
          value={metric}
          onChange={setMetric}
        />
      </View>
      {points.length > 0 ? (
        <>
          <EarningsChart points={points} metric={metric} />
          <View aria-hidden style={styles.legend}>
            <LegendItem icon="circle-outline" label={t('company.estimate')} />
            <LegendItem icon="circle" label={t('company.actual')} />
          </View>
        </>
      ) : (
        <Text color="textMuted">{t('company.noFigures')}</Text>
      )}
      {insight && <NoticeStrip icon="information" {...insight} />}
    </Card>
  );
}

function LegendItem({icon, label}: {icon: IconName; label: string}) {
  return (
    <View style={styles.legendItem}>
      <Icon name={icon} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted" isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  legend: {flexDirection: 'row', justifyContent: 'center', gap: 16},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
