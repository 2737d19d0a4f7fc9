import {Fragment, memo, useId} from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import {t} from 'i18next';
import type {CompanyReport} from '@api/schema';
import {FONTS} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

export const MARKER_RADIUS = 8;

interface PriceLineProps {
  positions: {x: number; y: number; report?: CompanyReport}[];
  width: number;
  height: number;
}

/** The line, its fill and a marker for each report. It does not render again during a scrub. */
export const PriceLine = memo(function PriceLineContent({
  positions,
  width,
  height,
}: PriceLineProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  const line = `M${positions.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {positions.map(({x, y, report}) => {
        if (report === undefined) {
          return null;
        }
        const markerX = Math.min(
          Math.max(x, MARKER_RADIUS),
          width - MARKER_RADIUS,
        );
        const isMiss = report.outcome === 'miss';
        return (
          <Fragment key={report.id}>
            <Circle
              cx={markerX}
              cy={y}
              r={MARKER_RADIUS}
              fill={isMiss ? colors.onHeroNegative : colors.onHero}
            />
            <SvgText
              x={markerX}
              y={y + 3.5}
              fill={colors.onAccent}
              fontFamily={FONTS.bold}
              fontSize={10}
              textAnchor="middle">
              {t('company.reportMarker')}
            </SvgText>
          </Fragment>
        );
      })}
    </>
  );
});
