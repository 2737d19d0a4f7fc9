import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

/**
 * Positions a list's controls under its hero. They leave with the content on a downward scroll
 * and return at the top edge on an upward one. `isPinned` keeps them at that edge.
 * A table header at their bottom never leaves.
 */
export function useSlidingControls(isPinned: boolean) {
  const [heroHeight, setHeroHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [tableHeaderHeight, setTableHeaderHeight] = useState(0);
  const slidingHeight = Math.max(controlsHeight - tableHeaderHeight, 0);
  const scrollOffset = useSharedValue(0);
  const hiddenHeight = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler(event => {
    const offset = event.contentOffset.y;
    const maxOffset = event.contentSize.height - event.layoutMeasurement.height;
    const maxHiddenHeight = clamp(offset - heroHeight, 0, slidingHeight);
    // The bounce at the end of an iOS list is not an upward scroll.
    const distance = offset > maxOffset ? 0 : offset - scrollOffset.get();
    hiddenHeight.set(clamp(hiddenHeight.get() + distance, 0, maxHiddenHeight));
    scrollOffset.set(offset);
  });

  const controlsStyle = useAnimatedStyle(() => {
    const restingTop = heroHeight - scrollOffset.get();
    const slidingTop = isPinned ? 0 : -hiddenHeight.get();
    return {transform: [{translateY: Math.max(restingTop, slidingTop)}]};
  });

  return {
    controlsHeight,
    controlsStyle,
    onScroll,
    onHeroLayout: (event: LayoutChangeEvent) =>
      setHeroHeight(event.nativeEvent.layout.height),
    onControlsLayout: (event: LayoutChangeEvent) =>
      setControlsHeight(event.nativeEvent.layout.height),
    onTableHeaderLayout: (event: LayoutChangeEvent) =>
      setTableHeaderHeight(event.nativeEvent.layout.height),
  };
}
