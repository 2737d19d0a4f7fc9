import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useScrollToTop} from '@react-navigation/native';
import {CARD_GAP, GUTTER} from '@constants/theme';
import {useBottomPadding} from '@hooks/useBottomPadding';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {Screen, type ScreenProps} from './Screen';

/** A screen whose cards or form fields scroll as one column. */
export function ScrollScreen({header, query, children}: ScreenProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding();
  const refreshControl = usePullToRefresh(query?.refetch);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={header} query={query}>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={query && refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: GUTTER, gap: CARD_GAP},
});
