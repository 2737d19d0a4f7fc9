import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import {Card} from '@components/atoms/Card';
import {HeroFigure} from '@components/atoms/HeroFigure';
import {Icon} from '@components/atoms/Icon';
import {Skeleton} from '@components/atoms/Skeleton';
import {Text} from '@components/atoms/Text';
import {useServices} from '@context/RuntimeContext';
import type {Offer} from '@services/Billing';
import {formatDate, getLocalDate} from '@utils/dates';
import {toOfferText} from '../mappers';

function Hero({headline, children}: PropsWithChildren<{headline: string}>) {
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.productLine}>
        <Icon name="crown" color="accent" />
        <Text variant="overline" color="accent" isCompact>
          {t('premium.product')}
        </Text>
      </View>
      <Text variant="title" color="onHero" isCompact>
        {headline}
      </Text>
      {children}
    </Card>
  );
}

export function OfferHero({query}: {query: UseQueryResult<Offer | null>}) {
  return (
    <Hero headline={t('premium.headline')}>
      {query.isPending && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton width={150} height={40} color="onHeroTint" />
        </View>
      )}
      {query.data && (
        <View style={styles.priceLine}>
          <HeroFigure value={query.data.price} />
          <Text color="onHeroMuted">
            {t('premium.perPeriod', toOfferText(query.data))}
          </Text>
        </View>
      )}
    </Hero>
  );
}

export function ActiveHero({expiresAt}: {expiresAt: string | null}) {
  const {clock} = useServices();
  return (
    <Hero headline={t('premium.activeHeadline')}>
      <Text color="onHeroMuted">{t('premium.activeBody')}</Text>
      {expiresAt && (
        <Text weight="semibold" color="onHero">
          {t('premium.renews', {
            date: formatDate(
              getLocalDate(expiresAt, clock.getTimeZone()),
              'monthDayYear',
            ),
          })}
        </Text>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  productLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
