import {useCallback, useMemo, useState} from 'react';
import {t} from 'i18next';
import {useCompanySearchQuery} from '@api/queries/companies';
import {useSuggestedCompaniesQuery} from '@api/queries/suggestedCompanies';
import type {CompanyOverview} from '@api/schema';
import {BackHeader} from '@components/molecules/BackHeader';
import {FavoriteButton} from '@components/organisms/FavoriteButton';
import {NextReportRow} from '@components/organisms/NextReportRow';
import {ListScreen} from '@components/templates/ListScreen';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {MAX_FAVORITE_COUNT} from '@src/favorites/store';

function getCompanyKey({symbol}: CompanyOverview): string {
  return symbol;
}

export function AddFavoriteScreen() {
  const openCompany = useOpenCompany();
  const favoriteCount = useFavoriteSymbols().size;
  const [search, setSearch] = useState('');
  const searchQuery = useCompanySearchQuery(search);
  const suggestionQuery = useSuggestedCompaniesQuery();
  const isSearching = search.trim() !== '';
  const query = isSearching ? searchQuery : suggestionQuery;

  const sections = useMemo(
    () => [
      {
        key: 'companies',
        header: isSearching ? undefined : {title: t('favorites.suggestions')},
        items: query.data?.items ?? [],
      },
    ],
    [isSearching, query.data],
  );
  const renderRow = useCallback(
    (company: CompanyOverview) => (
      <NextReportRow
        company={company}
        onPress={openCompany}
        accessory={<FavoriteButton symbol={company.symbol} isPlain />}
      />
    ),
    [openCompany],
  );

  return (
    <ListScreen
      header={
        <BackHeader
          title={t('favorites.add')}
          subtitle={t('favorites.usage', {
            favoriteCount,
            limit: MAX_FAVORITE_COUNT,
          })}
        />
      }
      query={query}
      search={{
        placeholder: t('favorites.addSearch'),
        value: search,
        onChange: setSearch,
        autoFocus: true,
      }}
      sections={sections}
      getItemKey={getCompanyKey}
      renderItem={renderRow}
    />
  );
}
