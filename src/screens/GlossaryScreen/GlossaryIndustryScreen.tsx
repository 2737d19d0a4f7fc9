import {useCallback, useMemo} from 'react';
import {t} from 'i18next';
import {useGlossaryTerms} from '@api/queries/glossary';
import type {GlossaryTerm} from '@api/schema';
import {BackHeader} from '@components/molecules/BackHeader';
import {MenuRow} from '@components/molecules/MenuRow';
import {ListScreen} from '@components/templates/ListScreen';
import {useLocalSearch} from '@hooks/useLocalSearch';
import type {StackScreenProps} from '@navigation/routes';
import {getSearchFields} from './mappers';
import {TermSheet} from './partials/TermSheet';
import {useTermSheet} from './useTermSheet';

function getTermKey({id}: GlossaryTerm): string {
  return id;
}

export function GlossaryIndustryScreen({
  route,
}: StackScreenProps<'GlossaryIndustry'>) {
  const {industry} = route.params;
  const allTerms = useGlossaryTerms();
  const terms = useMemo(
    () => allTerms.filter(term => term.industry === industry),
    [allTerms, industry],
  );
  const {openTerm, sheetProps} = useTermSheet();
  const {search, setSearch, matches} = useLocalSearch(terms, getSearchFields);
  const sections = useMemo(() => [{key: 'terms', items: matches}], [matches]);
  const renderTerm = useCallback(
    (term: GlossaryTerm) => (
      <MenuRow
        title={term.name}
        description={term.abbreviation}
        onPress={() => openTerm(term)}
      />
    ),
    [openTerm],
  );

  return (
    <ListScreen
      header={
        <BackHeader
          title={industry}
          subtitle={t('glossary.termCount', {count: terms.length})}
        />
      }
      search={{
        placeholder: t('glossary.searchIndustry'),
        value: search,
        onChange: setSearch,
      }}
      sections={sections}
      getItemKey={getTermKey}
      renderItem={renderTerm}
      isAdFree>
      <TermSheet {...sheetProps} />
    </ListScreen>
  );
}
