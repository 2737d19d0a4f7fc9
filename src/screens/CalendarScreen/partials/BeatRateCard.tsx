import {StyleSheet, View} from 'react-native';
import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {BeatRate} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {HeroFigure} from '@components/atoms/HeroFigure';
import {Skeleton} from '@components/atoms/Skeleton';
import {SplitBar} from '@components/atoms/SplitBar';
import {Text} from '@components/atoms/Text';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {MISSING_VALUE} from '@utils/numbers';
import {PAST_WINDOWS, type PastWindow} from '@utils/pastWindow';

interface BeatRateCardProps {
  query: UseQueryResult<BeatRate>;
  window: PastWindow;
  onWindowChange(window: PastWindow): void;
}

export function BeatRateCard({
  query,
  window,
  onWindowChange,
}: BeatRateCardProps) {
  return (
    <>
      <Card variant="hero" style={styles.card}>
        <Text variant="overline" color="accent">
          {t('calendar.results', {window: t(`calendar.window.${window}`)})}
        </Text>
        {query.isPending ? (
          <Skeleton height={56} color="onHeroTint" />
        ) : (
          <BeatRateFigures beatRate={query.data} />
        )}
      </Card>
      <SegmentedControl
        label={t('calendar.windowLabel')}
        options={PAST_WINDOWS.map(value => ({value, label: value}))}
        value={window}
        onChange={onWindowChange}
      />
    </>
  );
}

function BeatRateFigures({beatRate}: {beatRate: BeatRate | undefined}) {
  const {
    beatCount = 0,
    inLineCount = 0,
    missCount = 0,
    beatPercent = null,
  } = beatRate ?? {};
  const count = beatCount + inLineCount + missCount;
  const missingText = t(
    beatRate ? 'calendar.noBeatRate' : 'calendar.beatRateUnavailable',
  );
  return (
    <>
      <View style={styles.figureLine}>
        <HeroFigure
          value={beatPercent === null ? MISSING_VALUE : `${beatPercent}%`}
        />
        <Text variant="caption" color="onHeroMuted">
          {count > 0 ? t('calendar.beatRate', {count}) : missingText}
        </Text>
      </View>
      {count > 0 && (
        <SplitBar
          label={t('calendar.beatSplit', {beatCount, inLineCount, missCount})}
          segments={[
            {value: beatCount, color: 'accent'},
            {value: inLineCount, color: 'onHeroMuted'},
            {value: missCount, color: 'onHeroNegative'},
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
