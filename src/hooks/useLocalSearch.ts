import {useMemo, useState} from 'react';
import {createSearch} from '@utils/search';

/** Holds the search text of a list on the device. Pass stable `items` and `getFields`. */
export function useLocalSearch<Item>(
  items: readonly Item[] | undefined,
  getFields: (item: Item) => string[],
) {
  const [search, setSearch] = useState('');
  const findMatches = useMemo(
    () => createSearch(items ?? [], getFields),
    [items, getFields],
  );
  const matches = useMemo(() => findMatches(search), [findMatches, search]);
  return {search, setSearch, matches};
}
