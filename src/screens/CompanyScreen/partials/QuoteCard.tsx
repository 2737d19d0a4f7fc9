import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {useCandlesQuery} from '@api/queries/companyDetail';
import type {CompanyDetail} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Skeleton} from '@components/atoms/Skeleton';
import {Text} from '@components/atoms/Text';
import {formatListing} from '../mappers';
import {buildPriceSeries, type PriceRange} from '../priceSeries';
import {PRICE_CHART_HEIGHT, PriceChart} from './PriceChart';
import {QuoteFigures} from './QuoteFigures';
import {RangePicker} from './RangePicker';

export function QuoteCard({company}: {company: CompanyDetail}) {
  const query = useCandlesQuery(company.symbol);
  const [range, setRange] = useState<PriceRange>('1Y');
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const points = useMemo(
    () => buildPriceSeries(query.data?.items ?? [], company.reports, range),
    [query.data, company.reports, range],
  );

  function renderChart() {
    if (points.length > 1) {
      return (
        <View>
          <PriceChart
            points={points}
            scrubIndex={scrubIndex}
            onScrub={setScrubIndex}
          />
          <RangePicker value={range} onChange={setRange} />
        </View>
      );
    }
    if (query.isFetching) {
      return <Skeleton height={PRICE_CHART_HEIGHT + 44} color="onHeroTint" />;
    }
    return (
      <>
        <Text variant="caption" color="onHeroMuted">
          {t(query.data ? 'company.noPriceHistory' : 'company.chartFailed')}
        </Text>
        {!query.data && (
          <Button
            label={t('company.reloadChart')}
            onPress={() => query.refetch()}
          />
        )}
      </>
    );
  }

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.figures}>
        <Text variant="overline" color="accent">
          {formatListing(company)}
        </Text>
        <QuoteFigures
          quote={company.quote}
          scrubPoint={scrubIndex === null ? undefined : points[scrubIndex]}
        />
      </View>
      {renderChart()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingBottom: 10},
  figures: {gap: 2},
});
