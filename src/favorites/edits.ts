import type {AppRuntime} from '../runtime';
import {
  GUEST_OWNER,
  listFavoriteSymbols,
  MAX_FAVORITE_COUNT,
  updateEdits,
} from './store';
import {syncFavorites} from './sync';

/** Adds the first `symbols` that fit under the limit, and returns those that did not. */
export function addFavorites(runtime: AppRuntime, symbols: string[]): string[] {
  const {favorites, services, session} = runtime;
  const userId = session.store.getState().user?.id;
  const currentSymbols = listFavoriteSymbols(favorites.getState(), userId);
  const newSymbols = symbols.filter(symbol => !currentSymbols.includes(symbol));
  const freeCount = Math.max(MAX_FAVORITE_COUNT - currentSymbols.length, 0);
  const addedAt = new Date(services.clock.getTime()).toISOString();
  updateEdits(favorites, userId ?? GUEST_OWNER, edits => ({
    ...edits,
    ...Object.fromEntries(
      newSymbols.slice(0, freeCount).map(symbol => [symbol, addedAt]),
    ),
  }));
  syncFavorites(runtime);
  return newSymbols.slice(freeCount);
}

export function removeFavorite(runtime: AppRuntime, symbol: string): void {
  const {favorites, session} = runtime;
  const userId = session.store.getState().user?.id;
  if (userId === undefined) {
    // A stored removal would delete the symbol from the account that the guest signs in to.
    updateEdits(favorites, GUEST_OWNER, edits =>
      Object.fromEntries(
        Object.entries(edits).filter(([key]) => key !== symbol),
      ),
    );
    return;
  }
  updateEdits(favorites, userId, edits => ({...edits, [symbol]: null}));
  syncFavorites(runtime);
}

/** Turns the guest's favorites into unsent additions of `userId`, keeping the earlier time. */
export function mergeGuestFavorites(
  {favorites}: AppRuntime,
  userId: string,
): void {
  const guestEdits = favorites.getState().editsByOwner[GUEST_OWNER];
  if (guestEdits === undefined) {
    return;
  }
  // Edits that remain from an expired session predate the guest's.
  updateEdits(favorites, userId, edits => ({
    ...edits,
    ...Object.fromEntries(
      Object.entries(guestEdits).filter(([symbol]) => !edits[symbol]),
    ),
  }));
  updateEdits(favorites, GUEST_OWNER, () => ({}));
}
