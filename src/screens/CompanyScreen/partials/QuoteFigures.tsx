import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {CompanyQuote} from '@api/schema';
import {HeroFigure} from '@components/atoms/HeroFigure';
import {Text} from '@components/atoms/Text';
import {useServices} from '@context/RuntimeContext';
import {useToday} from '@hooks/useToday';
import {formatDate, formatExchangeTime, getExchangeDate} from '@utils/dates';
import {formatDollars, formatSignedPercent} from '@utils/numbers';
import {getOutcomeBadge} from '@utils/reports';
import type {PricePoint} from '../priceSeries';

interface QuoteFiguresProps {
  quote: CompanyQuote | null;
  /** The point under the finger, which replaces the quote. */
  scrubPoint: PricePoint | undefined;
}

export function QuoteFigures({quote, scrubPoint}: QuoteFiguresProps) {
  const {clock} = useServices();
  const today = useToday();
  if (scrubPoint) {
    const outcome = scrubPoint.report && getOutcomeBadge(scrubPoint.report);
    return (
      <Figures
        price={scrubPoint.close}
        changePercent={scrubPoint.changePercent}
        caption={[outcome?.label, formatDate(scrubPoint.date, 'monthDayYear')]
          .filter(Boolean)
          .join(' · ')}
      />
    );
  }
  if (quote === null) {
    return (
      <Figures
        price={null}
        changePercent={null}
        caption={t('company.noQuote')}
      />
    );
  }
  return (
    <Figures
      price={quote.price}
      changePercent={quote.changePct}
      isToday={getExchangeDate(quote.updatedAt) === today}
      caption={formatExchangeTime(quote.updatedAt, clock.getTime())}
    />
  );
}

interface FiguresProps {
  price: number | null;
  changePercent: number | null;
  isToday?: boolean;
  caption: string;
}

function Figures({price, changePercent, isToday, caption}: FiguresProps) {
  const change = formatSignedPercent(changePercent, 2);
  return (
    <View accessible>
      <HeroFigure value={formatDollars(price)} />
      <View style={styles.changeLine}>
        {changePercent !== null && (
          <Text
            variant="label"
            weight="bold"
            color={changePercent < 0 ? 'onHeroNegative' : 'accent'}
            isNumeric
            isCompact>
            {isToday ? t('company.changeToday', {change}) : change}
          </Text>
        )}
        <Text
          variant="caption"
          color="onHeroMuted"
          numberOfLines={1}
          isCompact
          style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  changeLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  caption: {flexShrink: 1},
});
