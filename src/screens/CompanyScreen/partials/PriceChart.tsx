import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, Line} from 'react-native-svg';
import {t} from 'i18next';
import {useTheme} from '@context/ThemeContext';
import {formatDate} from '@utils/dates';
import {formatDollars, formatSignedPercent} from '@utils/numbers';
import type {PricePoint} from '../priceSeries';
import {createScale, getExtent} from '../scales';
import {useScrubGesture} from '../useScrubGesture';
import {MARKER_RADIUS, PriceLine} from './PriceLine';

export const PRICE_CHART_HEIGHT = 124;

interface PriceChartProps {
  points: PricePoint[];
  scrubIndex: number | null;
  onScrub(index: number | null): void;
}

function describePrices(points: PricePoint[]): string {
  const [firstPoint] = points;
  const [low, high] = getExtent(points.map(({close}) => close));
  return t('company.spokenChart', {
    date: firstPoint && formatDate(firstPoint.date, 'monthDayYear'),
    change: formatSignedPercent(points.at(-1)?.changePercent ?? null),
    low: formatDollars(low),
    high: formatDollars(high),
  });
}

export function PriceChart({points, scrubIndex, onScrub}: PriceChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const label = useMemo(() => describePrices(points), [points]);
  const positions = useMemo(() => {
    const getX = createScale([0, points.length - 1], [0, width]);
    const getY = createScale(getExtent(points.map(({close}) => close)), [
      PRICE_CHART_HEIGHT - MARKER_RADIUS * 2,
      MARKER_RADIUS,
    ]);
    return points.map(({close, report}, index) => ({
      x: getX(index),
      y: getY(close),
      report,
    }));
  }, [points, width]);

  function scrubTo({x}: {x: number}) {
    const index = Math.round(createScale([0, width], [0, lastIndex])(x));
    onScrub(Math.min(Math.max(index, 0), lastIndex));
  }

  const gesture = useScrubGesture(scrubTo, () => onScrub(null));
  const cursor = scrubIndex === null ? undefined : positions[scrubIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PRICE_CHART_HEIGHT}>
          <PriceLine
            positions={positions}
            width={width}
            height={PRICE_CHART_HEIGHT}
          />
          {cursor && (
            <>
              <Line
                x1={cursor.x}
                x2={cursor.x}
                y2={PRICE_CHART_HEIGHT}
                stroke={colors.onHeroMuted}
              />
              <Circle cx={cursor.x} cy={cursor.y} r={5} fill={colors.onHero} />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({chart: {height: PRICE_CHART_HEIGHT}});
