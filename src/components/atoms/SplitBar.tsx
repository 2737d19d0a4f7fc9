import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {ColorName} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

const BAR_HEIGHT = 10;
const SEGMENT_GAP = 3;

interface SplitBarProps {
  segments: {value: number; color: ColorName}[];
  /** Describes the data for screen readers. */
  label: string;
}

/** A bar divided in proportion to the segment values. */
export function SplitBar({segments, label}: SplitBarProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const visibleSegments = segments.filter(({value}) => value > 0);
  const total = visibleSegments.reduce((sum, {value}) => sum + value, 0);
  const gapWidth = SEGMENT_GAP * (visibleSegments.length - 1);
  const unitWidth = Math.max(width - gapWidth, 0) / total;

  let nextX = 0;
  const rectangles = visibleSegments.map(({value, color}) => {
    const rectangle = {x: nextX, width: value * unitWidth, fill: colors[color]};
    nextX += rectangle.width + SEGMENT_GAP;
    return rectangle;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.bar}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={BAR_HEIGHT}>
        {rectangles.map((rectangle, index) => (
          <Rect key={index} {...rectangle} height={BAR_HEIGHT} rx={5} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: BAR_HEIGHT}});
