import {t} from 'i18next';
import {useStore} from 'zustand';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {useRuntime} from '@context/RuntimeContext';
import {MAX_FAVORITE_COUNT} from '@src/favorites/store';

/** Names the companies that a merge left out, until the user dismisses it. */
export function OverflowNotice() {
  const {favorites} = useRuntime();
  const symbols = useStore(favorites, state => state.overflowSymbols);
  if (symbols.length === 0) {
    return null;
  }
  return (
    <NoticeStrip
      tone="warning"
      icon="star-off-outline"
      message={t('favorites.overflow', {
        limit: MAX_FAVORITE_COUNT,
        symbols: symbols.join(', '),
      })}
      action={{
        label: t('favorites.dismiss'),
        onPress: () => favorites.setState({overflowSymbols: []}),
      }}
    />
  );
}
