import {useState, type ReactElement, type ReactNode} from 'react';
import {t} from 'i18next';
import type {QueryStatus} from '@api/QueryStatus';
import {Button} from '@components/atoms/Button';
import {NoSearchResults} from '@components/molecules/EmptyState';
import {RowGroup} from '@components/molecules/RowGroup';
import {SearchField} from '@components/molecules/SearchField';
import {QueryPlaceholder} from '@components/organisms/QueryPlaceholder';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {useRetryToast} from '@hooks/useRetryToast';

const ROWS_PER_PAGE = 20;

interface TabListProps<Item> {
  query: QueryStatus;
  items: readonly Item[] | undefined;
  getSearchFields(item: Item): string[];
  /** Returns a row with a `key`. */
  renderItem(item: Item): ReactElement;
  searchPlaceholder: string;
  filters?: ReactNode;
  empty: ReactNode;
}

/** A searchable list inside the screen's scroll view. It reveals its rows a page at a time. */
export function TabList<Item>(props: TabListProps<Item>) {
  const {search, setSearch, matches} = useLocalSearch(
    props.items,
    props.getSearchFields,
  );
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  useRetryToast(props.query);

  function renderRows() {
    if (props.items === undefined) {
      return <QueryPlaceholder query={props.query} />;
    }
    if (matches.length > 0) {
      return (
        <RowGroup>{matches.slice(0, rowCount).map(props.renderItem)}</RowGroup>
      );
    }
    return search.trim() === '' ? (
      props.empty
    ) : (
      <NoSearchResults search={search} onClear={() => setSearch('')} />
    );
  }

  return (
    <>
      <SearchField
        placeholder={props.searchPlaceholder}
        value={search}
        onChange={setSearch}
      />
      {props.filters}
      {renderRows()}
      {matches.length > rowCount && (
        <Button
          variant="secondary"
          label={t('company.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
