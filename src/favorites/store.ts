import type {KeyValueStorage} from '@services/KeyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '@stores/createPersistedStore';
import {createSerialRunner, type SerialRunner} from '@utils/createSerialRunner';

export const GUEST_OWNER = 'guest';
export const MAX_FAVORITE_COUNT = 200;

/** By symbol: the ISO time of an addition, or null for a removal. */
export type FavoriteEdits = Record<string, string | null>;

export interface FavoritesState {
  /** The signed-in account's list, as the server last returned it. */
  confirmedSymbols: string[];
  /** Edits that the server has not received, by user id. A guest's favorites are all edits. */
  editsByOwner: Record<string, FavoriteEdits>;
  /** Additions that the server refused at the limit, until the user dismisses the notice. */
  overflowSymbols: string[];
}

export type FavoritesStore = PersistedStore<FavoritesState> & {
  runSync: SerialRunner;
};

export function createFavoritesStore(storage: KeyValueStorage): FavoritesStore {
  return {
    ...createPersistedStore<FavoritesState>(storage, 'favorites', {
      confirmedSymbols: [],
      editsByOwner: {},
      overflowSymbols: [],
    }),
    runSync: createSerialRunner(),
  };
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

/** Replaces the unsent edits of `owner` with the result of `update`. */
export function updateEdits(
  store: FavoritesStore,
  owner: string,
  update: (edits: FavoriteEdits) => FavoriteEdits,
): void {
  const {[owner]: edits = {}, ...otherOwners} = store.getState().editsByOwner;
  const nextEdits = update(edits);
  store.setState({
    editsByOwner:
      Object.keys(nextEdits).length > 0
        ? {...otherOwners, [owner]: nextEdits}
        : otherOwners,
  });
}
