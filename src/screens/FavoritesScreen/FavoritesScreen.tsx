import {useCallback} from 'react';
import {t} from 'i18next';
import {AlertPermissionNotice} from '@components/organisms/AlertPermissionNotice';
import {ListScreen} from '@components/templates/ListScreen';
import type {Favorite} from './mappers';
import {FavoriteRow} from './partials/FavoriteRow';
import {FavoritesHeader} from './partials/FavoritesHeader';
import {NoFavorites} from './partials/NoFavorites';
import {OverflowNotice} from './partials/OverflowNotice';
import {UpNextCard} from './partials/UpNextCard';
import {useFavoritesScreen} from './useFavoritesScreen';

function getFavoriteKey({symbol}: Favorite): string {
  return symbol;
}

export function FavoritesScreen() {
  const state = useFavoritesScreen();
  const {isEditing, today, upNext} = state;
  const renderRow = useCallback(
    (favorite: Favorite) => (
      <FavoriteRow {...favorite} today={today} isEditing={isEditing} />
    ),
    [isEditing, today],
  );

  if (state.isEmpty) {
    return <NoFavorites />;
  }
  return (
    <ListScreen
      header={<FavoritesHeader state={state} />}
      query={state.query}
      onRefresh={state.refresh}
      hero={
        <>
          <AlertPermissionNotice />
          <OverflowNotice />
          {upNext && <UpNextCard report={upNext} />}
        </>
      }
      search={{
        placeholder: t('favorites.search'),
        value: state.search,
        onChange: state.setSearch,
      }}
      sections={state.sections}
      getItemKey={getFavoriteKey}
      renderItem={renderRow}
    />
  );
}
