import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {NoSearchResults} from '@components/molecules/EmptyState';
import {SearchField} from '@components/molecules/SearchField';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {AdSlot} from '@components/organisms/AdSlot';
import {QueryPlaceholder} from '@components/organisms/QueryPlaceholder';
import {GUTTER} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {useAreAdsVisible} from '@hooks/useAreAdsVisible';
import {useBottomPadding} from '@hooks/useBottomPadding';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {Screen, type ScreenProps} from '../Screen';
import {buildListEntries, type ListEntry, type ListSection} from './entries';
import {RowFrame} from './RowFrame';
import {useSlidingControls} from './useSlidingControls';

const AnimatedFlashList = Animated.createAnimatedComponent(
  FlashList,
) as unknown as typeof FlashList;

export interface ListScreenProps<Item> extends ScreenProps {
  sections: readonly ListSection<Item>[];
  /** Pass stable functions for these two, so that unchanged rows do not render again. */
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls away with the rows. */
  hero?: ReactNode;
  search?: {
    placeholder: string;
    value: string;
    onChange(value: string): void;
    autoFocus?: boolean;
  };
  /** Shown under the search field. Both slide away and return on an upward scroll. */
  filters?: ReactNode;
  /** The top row of the first card. It stays on screen while the other rows scroll. */
  tableHeader?: ReactNode;
  /** Shown when the list has loaded with no rows and no search text. */
  empty?: ReactNode;
  footer?: ReactNode;
  /** A change scrolls the list back to its top. */
  resetKey?: string;
  /** The infinite query whose next page loads as the end of the list approaches. */
  pagination?: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): Promise<unknown>;
  };
  /** Defaults to the refetch of `query`. */
  onRefresh?(): Promise<unknown>;
  /** Omits ads, for settings and other lists that are not content. */
  isAdFree?: boolean;
}

/** A virtualized list of cards with its search field, filters, ads and every load state. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const {query, sections, getItemKey, renderItem, search, filters, pagination} =
    props;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const paddingBottom = useBottomPadding();
  const searchText = search?.value.trim() ?? '';
  const controls = useSlidingControls(searchText !== '');
  const refresh = props.onRefresh ?? query?.refetch;
  const refreshControl = usePullToRefresh(
    refresh,
    props.hero ? 0 : controls.controlsHeight,
  );
  const hasAds = useAreAdsVisible() && !props.isAdFree;
  const entries = useMemo(
    () => buildListEntries(sections, getItemKey, hasAds),
    [sections, getItemKey, hasAds],
  );

  const hasTableHeader = Boolean(props.tableHeader) && entries.length > 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [props.resetKey, searchText]);

  const renderEntry = useCallback(
    ({item: entry, index}: {item: ListEntry<Item>; index: number}) => {
      switch (entry.type) {
        case 'header':
          return <SectionHeader {...entry.header} />;
        case 'ad':
          return <AdSlot />;
        case 'row':
          return (
            <RowFrame
              isFirst={entry.isFirst && !(hasTableHeader && index === 0)}
              isLast={entry.isLast}>
              {renderItem(entry.item)}
            </RowFrame>
          );
      }
    },
    [renderItem, hasTableHeader],
  );

  function loadNextPage() {
    if (pagination?.hasNextPage && !pagination.isFetchingNextPage) {
      pagination.fetchNextPage();
    }
  }

  function renderEmptyList(): ReactNode {
    if (query && query.data === undefined) {
      return <QueryPlaceholder query={query} />;
    }
    if (search && searchText !== '') {
      return (
        <NoSearchResults
          search={searchText}
          onClear={() => search.onChange('')}
        />
      );
    }
    return props.empty;
  }

  return (
    <Screen header={props.header} query={query}>
      <View style={styles.viewport}>
        <Animated.View
          onLayout={controls.onControlsLayout}
          style={[styles.controls, controls.controlsStyle]}>
          <View style={Boolean(search || filters) && styles.spaced}>
            {search && <SearchField {...search} />}
            {filters}
          </View>
          {hasTableHeader && (
            <View onLayout={controls.onTableHeaderLayout}>
              <RowFrame isFirst isLast={false}>
                {props.tableHeader}
              </RowFrame>
            </View>
          )}
        </Animated.View>
        <AnimatedFlashList
          ref={listRef}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={getEntryKey}
          getItemType={getEntryType}
          ListHeaderComponent={
            <View style={{paddingBottom: controls.controlsHeight}}>
              <View
                onLayout={controls.onHeroLayout}
                style={Boolean(props.hero) && styles.spaced}>
                {props.hero}
              </View>
            </View>
          }
          ListFooterComponent={
            <View>
              {entries.length === 0 && renderEmptyList()}
              {pagination?.isFetchingNextPage && <ActivityIndicator />}
              {props.footer}
            </View>
          }
          contentContainerStyle={{paddingHorizontal: GUTTER, paddingBottom}}
          maintainVisibleContentPosition={{disabled: true}}
          refreshControl={refresh && refreshControl}
          onScroll={controls.onScroll}
          scrollEventThrottle={16}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1.5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </View>
      {props.children}
    </Screen>
  );
}

function getEntryKey(entry: ListEntry<unknown>): string {
  return entry.key;
}

function getEntryType(entry: ListEntry<unknown>): string {
  return entry.type;
}

const useStyles = createThemedStyles(colors => ({
  viewport: {flex: 1, overflow: 'hidden'},
  controls: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.background,
  },
  spaced: {paddingBottom: 10, gap: 10},
}));
