import type {KeyValueStorage} from '@services/KeyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '@stores/createPersistedStore';

export const GUEST_OWNER = 'guest';

/** By symbol: the ISO time of an addition, or null for a removal. */
export type FavoriteEdits = Record<string, string | null>;

export interface FavoritesState {
  /** The signed-in account's list, as the server last returned it. */
  confirmedSymbols: string[];
  /** Edits that the server has not received, by user id. A guest's favorites are all edits. */
  editsByOwner: Record<string, FavoriteEdits>;
}

export function createFavoritesStore(
  storage: KeyValueStorage,
): PersistedStore<FavoritesState> {
  return createPersistedStore<FavoritesState>(storage, 'favorites', {
    confirmedSymbols: [],
    editsByOwner: {},
  });
}

/** The confirmed list with the owner's edits applied, in alphabetical order. */
export function listFavoriteSymbols(
  {confirmedSymbols, editsByOwner}: FavoritesState,
  userId: string | undefined,
): string[] {
  const edits = editsByOwner[userId ?? GUEST_OWNER] ?? {};
  const symbols = new Set([
    ...(userId ? confirmedSymbols : []),
    ...Object.keys(edits),
  ]);
  return [...symbols].filter(symbol => edits[symbol] !== null).sort();
}
