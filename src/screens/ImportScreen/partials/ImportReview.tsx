import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {WatchlistImport} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {BackHeader} from '@components/molecules/BackHeader';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {ListScreen} from '@components/templates/ListScreen';
import {GUTTER} from '@constants/theme';
import {useBottomPadding} from '@hooks/useBottomPadding';
import {MAX_FAVORITE_COUNT} from '@src/favorites/store';
import type {ReviewRow} from '../mappers';
import {useImportReview} from '../useImportReview';
import {ImportRow} from './ImportRow';

interface ImportReviewProps {
  preview: WatchlistImport;
  onConfirm(symbols: string[]): void;
}

function getRowKey({key}: ReviewRow): string {
  return key;
}

export function ImportReview({preview, onConfirm}: ImportReviewProps) {
  const review = useImportReview(preview);
  const {selection, isFull, toggleSymbol} = review;
  const paddingBottom = useBottomPadding();
  const renderRow = useCallback(
    (row: ReviewRow) => (
      <ImportRow
        row={row}
        isChecked={selection.includes(row.key)}
        isFull={isFull}
        onToggle={toggleSymbol}
      />
    ),
    [selection, isFull, toggleSymbol],
  );

  return (
    <ListScreen
      header={
        <BackHeader
          title={t('watchlistImport.reviewTitle')}
          subtitle={t('watchlistImport.reviewSummary', {
            foundCount: preview.companies.length,
            skippedCount: preview.skippedRows.length,
          })}
        />
      }
      hero={
        review.exceedsLimit && (
          <NoticeStrip
            tone="warning"
            icon="star-off-outline"
            message={t('watchlistImport.overLimit', {
              limit: MAX_FAVORITE_COUNT,
              freeCount: review.freeCount,
            })}
          />
        )
      }
      search={{
        placeholder: t('watchlistImport.search'),
        value: review.search,
        onChange: review.setSearch,
      }}
      sections={review.sections}
      getItemKey={getRowKey}
      renderItem={renderRow}
      isAdFree>
      <View style={[styles.footer, {paddingBottom}]}>
        <Button
          label={t('watchlistImport.confirm', {count: selection.length})}
          isDisabled={selection.length === 0}
          onPress={() => onConfirm(selection)}
        />
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: GUTTER, paddingTop: 10},
});
