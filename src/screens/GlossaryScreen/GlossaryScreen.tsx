import {useCallback, useMemo} from 'react';
import {t} from 'i18next';
import {useGlossaryTerms} from '@api/queries/glossary';
import type {GlossaryTerm} from '@api/schema';
import {BackHeader} from '@components/molecules/BackHeader';
import {MenuRow} from '@components/molecules/MenuRow';
import {ListScreen} from '@components/templates/ListScreen';
import {useLocalSearch} from '@hooks/useLocalSearch';
import type {StackScreenProps} from '@navigation/routes';
import {getIndustryIcon} from '@utils/glossary';
import {getSearchFields, listIndustries, type Industry} from './mappers';
import {TermSheet} from './partials/TermSheet';
import {useTermSheet} from './useTermSheet';

type Row = Industry | GlossaryTerm;

function getRowKey(row: Row): string {
  return 'id' in row ? row.id : row.name;
}

/** Lists the industries, or the matching terms of all of them during a search. */
export function GlossaryScreen({navigation}: StackScreenProps<'Glossary'>) {
  const terms = useGlossaryTerms();
  const {openTerm, sheetProps} = useTermSheet();
  const {search, setSearch, matches} = useLocalSearch(terms, getSearchFields);
  const industries = useMemo(() => listIndustries(terms), [terms]);
  const items: readonly Row[] = search.trim() === '' ? industries : matches;
  const sections = useMemo(() => [{key: 'glossary', items}], [items]);

  const renderRow = useCallback(
    (row: Row) =>
      'id' in row ? (
        <MenuRow
          icon={getIndustryIcon(row.industry)}
          title={row.name}
          description={`${row.abbreviation} · ${row.industry}`}
          onPress={() => openTerm(row)}
        />
      ) : (
        <MenuRow
          icon={getIndustryIcon(row.name)}
          title={row.name}
          description={t('glossary.termCount', {count: row.termCount})}
          onPress={() =>
            navigation.navigate('GlossaryIndustry', {industry: row.name})
          }
        />
      ),
    [navigation, openTerm],
  );

  return (
    <ListScreen
      header={
        <BackHeader
          title={t('glossary.title')}
          subtitle={[
            t('glossary.industryCount', {count: industries.length}),
            t('glossary.termCount', {count: terms.length}),
          ].join(' · ')}
        />
      }
      search={{
        placeholder: t('glossary.search'),
        value: search,
        onChange: setSearch,
      }}
      sections={sections}
      getItemKey={getRowKey}
      renderItem={renderRow}
      isAdFree>
      <TermSheet {...sheetProps} />
    </ListScreen>
  );
}
