import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useUser} from '@hooks/useUser';
import {getAlertSettings, getOwnedState, listAlertedSymbols} from './store';

/** The current user's alert settings and alerted symbols, unsent edits included. */
export function useAlerts() {
  const storedState = useStore(useRuntime().alerts);
  const userId = useUser()?.id;
  const favorites = useFavoriteSymbols();
  return useMemo(() => {
    const state = getOwnedState(storedState, userId);
    return {
      settings: getAlertSettings(state),
      symbols: listAlertedSymbols(state, favorites),
    };
  }, [favorites, storedState, userId]);
}
