import {t} from 'i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import type {RatingsState} from '../useRatingsScreen';

export function NoRatings({ratings}: {ratings: RatingsState}) {
  const isFiltered = ratings.scope !== 'all' || ratings.action !== 'all';
  const showAllAction = {
    label: t('ratings.showAll'),
    onPress() {
      ratings.setScope('all');
      ratings.setAction('all');
    },
  };
  if (ratings.lacksFavorites) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('ratings.noFavoritesTitle')}
        body={t('ratings.noFavoritesBody')}
        actions={[showAllAction]}
      />
    );
  }
  return (
    <EmptyState
      icon="swap-vertical-bold"
      title={t('ratings.emptyTitle')}
      body={t(isFiltered ? 'ratings.emptyFilterBody' : 'ratings.emptyBody')}
      actions={[
        isFiltered
          ? showAllAction
          : {label: t('ratings.refresh'), onPress: ratings.refresh},
      ]}
    />
  );
}
