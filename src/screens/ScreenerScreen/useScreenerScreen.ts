import {useMemo, useState} from 'react';
import {useQuotesQuery} from '@api/queries/quotes';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {useToday} from '@hooks/useToday';
import {findLatestUpdate, getSearchFields} from './mappers';
import {filterRows, type Preset} from './presets';
import {getNextSort, sortRows, type Column, type Sort} from './sorting';

export function useScreenerScreen() {
  const today = useToday();
  const query = useQuotesQuery();
  const rows = query.data?.items;
  const [preset, setPreset] = useState<Preset>('all');
  // With no sort, rows keep their search rank, then the server's order by market cap.
  const [sort, setSort] = useState<Sort | null>(null);
  const {search, setSearch, matches} = useLocalSearch(rows, getSearchFields);

  const sections = useMemo(() => {
    const presetRows = filterRows(matches, preset, today);
    return [
      {key: 'rows', items: sort ? sortRows(presetRows, sort) : presetRows},
    ];
  }, [matches, preset, sort, today]);
  const updatedAt = useMemo(() => findLatestUpdate(rows ?? []), [rows]);

  return {
    query,
    sections,
    updatedAt,
    search,
    setSearch,
    preset,
    setPreset,
    sort,
    cycleSort: (column: Column) => setSort(getNextSort(sort, column)),
  };
}
