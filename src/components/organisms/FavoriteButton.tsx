import {Keyboard} from 'react-native';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useShowToast} from '@hooks/useShowToast';
import {addFavorites, removeFavorite} from '@src/favorites/edits';
import {MAX_FAVORITE_COUNT} from '@src/favorites/store';

interface FavoriteButtonProps {
  symbol: string;
  isPlain?: boolean;
}

export function FavoriteButton({symbol, isPlain}: FavoriteButtonProps) {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const isFavorite = useFavoriteSymbols().has(symbol);

  function addSymbol() {
    const overflowSymbols = addFavorites(runtime, [symbol]);
    if (overflowSymbols.length > 0) {
      // An open keyboard covers the toast.
      Keyboard.dismiss();
      showToast({
        message: t('favorites.limitReached', {limit: MAX_FAVORITE_COUNT}),
      });
    }
  }

  function removeSymbol() {
    removeFavorite(runtime, symbol);
    showToast({
      message: t('favorites.removed', {symbol}),
      action: {label: t('favorites.undo'), onPress: addSymbol},
    });
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={t(isFavorite ? 'favorites.unstar' : 'favorites.star', {symbol})}
      onPress={isFavorite ? removeSymbol : addSymbol}
      isPlain={isPlain}
    />
  );
}
