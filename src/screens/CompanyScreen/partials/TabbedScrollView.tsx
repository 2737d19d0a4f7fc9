import {useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useQueryClient} from '@tanstack/react-query';
import {CARD_GAP, GUTTER} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {useBottomPadding} from '@hooks/useBottomPadding';
import {usePullToRefresh} from '@hooks/usePullToRefresh';

const STICKY_INDICES = [1];

interface TabbedScrollViewProps extends PropsWithChildren {
  summary: ReactNode;
  renderTabs(scrollToTabs: () => void): ReactNode;
}

/** The summary scrolls away and the tab control then stays at the top edge. */
export function TabbedScrollView({
  summary,
  renderTabs,
  children,
}: TabbedScrollViewProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const summaryHeight = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const queryClient = useQueryClient();
  // Each card owns its query, so a pull refreshes whichever ones are mounted.
  const refreshControl = usePullToRefresh(() =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => !query.meta?.isTransient,
    }),
  );

  function scrollToTabs() {
    scrollViewRef.current?.scrollTo({
      y: summaryHeight.current,
      animated: !isMotionReduced,
    });
  }

  // A short tab still fills the screen, so that switching or searching does not move the control.
  const minHeight = Math.max(viewportHeight - tabsHeight, 0);
  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={STICKY_INDICES}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <View
        style={styles.block}
        onLayout={event => {
          summaryHeight.current = event.nativeEvent.layout.height;
        }}>
        {summary}
      </View>
      <View>
        <View
          style={styles.block}
          onLayout={event => setTabsHeight(event.nativeEvent.layout.height)}>
          {renderTabs(scrollToTabs)}
        </View>
      </View>
      <View style={[styles.block, {minHeight, paddingBottom}]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: CARD_GAP,
    backgroundColor: colors.background,
  },
}));
