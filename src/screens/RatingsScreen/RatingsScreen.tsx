import {useCallback} from 'react';
import {t} from 'i18next';
import type {RatingItem} from '@api/schema';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {
  describeGradeChange,
  GradeChange,
} from '@components/molecules/GradeChange';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {TitleHeader} from '@components/molecules/TitleHeader';
import {ListScreen} from '@components/templates/ListScreen';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {NoRatings} from './partials/NoRatings';
import {useRatingsScreen} from './useRatingsScreen';

const SCOPES = ['all', 'favorites'] as const;
const ACTIONS = ['all', 'up', 'down', 'init', 'main', 'reit'] as const;

function getRatingKey({id}: RatingItem): string {
  return id;
}

export function RatingsScreen() {
  const ratings = useRatingsScreen();
  const openCompany = useOpenCompany();
  const {favorites} = ratings;

  const renderRating = useCallback(
    (rating: RatingItem) => (
      <CompanyRow
        symbol={rating.symbol}
        subtitle={rating.firm}
        logoUrl={rating.logoUrl}
        isFavorite={favorites.has(rating.symbol)}
        spokenDetails={describeGradeChange(rating)}
        onPress={openCompany}
        trailing={<GradeChange rating={rating} />}
      />
    ),
    [favorites, openCompany],
  );

  return (
    <ListScreen
      header={
        <TitleHeader
          title={t('common.tabs.Ratings')}
          subtitle={ratings.subtitle}
        />
      }
      hero={
        <SegmentedControl
          label={t('ratings.scopeLabel')}
          options={SCOPES.map(value => ({
            value,
            label: t(`ratings.scope.${value}`),
          }))}
          value={ratings.scope}
          onChange={ratings.setScope}
        />
      }
      search={{
        placeholder: t('ratings.search'),
        value: ratings.search,
        onChange: ratings.setSearch,
      }}
      filters={
        <ChipGroup
          label={t('ratings.filterLabel')}
          options={ACTIONS.map(value => ({
            value,
            label: t(`ratings.filter.${value}`),
          }))}
          value={ratings.action}
          onChange={ratings.setAction}
        />
      }
      query={ratings.query}
      pagination={ratings.query}
      onRefresh={ratings.refresh}
      sections={ratings.sections}
      resetKey={`${ratings.scope} ${ratings.action}`}
      getItemKey={getRatingKey}
      renderItem={renderRating}
      empty={<NoRatings ratings={ratings} />}
    />
  );
}
