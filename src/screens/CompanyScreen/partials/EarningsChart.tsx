import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Text as SvgText} from 'react-native-svg';
import {FONTS, type ColorName} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import {
  describeEarningsSeries,
  METRIC_FORMATS,
  type EarningsPoint,
  type Metric,
} from '../earningsSeries';
import {createScale, getExtent, listTicks} from '../scales';

const CHART_HEIGHT = 160;
const AXIS_WIDTH = 46;
const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 30;
/** The ring is wider than the dot, so both show when the values are close. */
const RING_RADIUS = 8;
const DOT_RADIUS = 6;

interface EarningsChartProps {
  points: EarningsPoint[];
  metric: Metric;
}

function getActualColor({actual, estimate}: EarningsPoint): ColorName {
  if (actual === null || estimate === null || actual === estimate) {
    return 'textMuted';
  }
  return actual > estimate ? 'positiveFill' : 'negative';
}

/** Draws each quarter's estimate as a ring and its actual as a dot. */
export function EarningsChart({points, metric}: EarningsChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = listTicks(
    points
      .flatMap(({estimate, actual}) => [estimate, actual])
      .filter(value => value !== null),
  );
  const getX = createScale([-0.5, points.length - 0.5], [AXIS_WIDTH, width]);
  const getY = createScale(getExtent(ticks), [PLOT_BOTTOM, PLOT_TOP]);
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: 11,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeEarningsSeries(points, metric)}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {ticks.map(tick => (
          <Fragment key={tick}>
            <SvgText {...labelProps} y={getY(tick) + 4}>
              {METRIC_FORMATS[metric](tick)}
            </SvgText>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
              strokeDasharray={tick === 0 ? undefined : '2 4'}
            />
          </Fragment>
        ))}
        {points.map((point, index) => {
          const {id, label, estimate, actual} = point;
          const x = getX(index);
          return (
            <Fragment key={id}>
              {estimate !== null && actual !== null && (
                <Line
                  x1={x}
                  x2={x}
                  y1={getY(estimate)}
                  y2={getY(actual)}
                  stroke={colors.border}
                  strokeWidth={2}
                />
              )}
              {estimate !== null && (
                <Circle
                  cx={x}
                  cy={getY(estimate)}
                  r={RING_RADIUS}
                  fill={colors.surface}
                  stroke={colors.textMuted}
                  strokeWidth={1.5}
                />
              )}
              {actual !== null && (
                <Circle
                  cx={x}
                  cy={getY(actual)}
                  r={DOT_RADIUS}
                  fill={colors[getActualColor(point)]}
                />
              )}
              <SvgText
                {...labelProps}
                x={x}
                y={CHART_HEIGHT - 4}
                textAnchor="middle">
                {label}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({chart: {height: CHART_HEIGHT}});
