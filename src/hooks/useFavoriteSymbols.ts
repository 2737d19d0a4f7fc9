import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useRuntime} from '@context/RuntimeContext';
import {listFavoriteSymbols} from '@src/favorites/store';
import {useUser} from './useUser';

/** The set keeps its identity until its members change, and iterates alphabetically. */
export function useFavoriteSymbols(): ReadonlySet<string> {
  const userId = useUser()?.id;
  const symbols = useStore(
    useRuntime().favorites,
    useShallow(state => listFavoriteSymbols(state, userId)),
  );
  return useMemo(() => new Set(symbols), [symbols]);
}
