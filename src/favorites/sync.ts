import {t} from 'i18next';
import {ApiError} from '@api/ApiError';
import {getBody, type ApiClient} from '@api/client';
import type {FavoriteList} from '@api/schema';
import {omitSentEdits} from '@stores/omitSentEdits';
import type {AppRuntime} from '../runtime';
import {MAX_FAVORITE_COUNT, updateEdits, type FavoriteEdits} from './store';

function exchangeEdits(
  api: ApiClient,
  edits: FavoriteEdits,
): Promise<FavoriteList> {
  const entries = Object.entries(edits);
  if (entries.length === 0) {
    return getBody(api.GET('/favorites'));
  }
  const additions = entries.flatMap(([symbol, addedAt]) =>
    addedAt === null ? [] : [{symbol, addedAt}],
  );
  const removals = Object.keys(edits).filter(symbol => edits[symbol] === null);
  return getBody(api.PUT('/favorites', {body: {additions, removals}}));
}

function reportOverflow(
  {favorites, toasts}: AppRuntime,
  {rejected}: FavoriteList,
): void {
  const overflowSymbols = rejected
    .filter(({reason}) => reason === 'limit_reached')
    .map(({symbol}) => symbol);
  if (overflowSymbols.length > 0) {
    favorites.setState({overflowSymbols});
    toasts.getState().showToast({
      message: t('favorites.overflowToast', {
        count: overflowSymbols.length,
        limit: MAX_FAVORITE_COUNT,
      }),
    });
  }
}

async function syncOnce(runtime: AppRuntime): Promise<void> {
  const {api, favorites, session} = runtime;
  const userId = session.store.getState().user?.id;
  if (userId === undefined) {
    return;
  }
  const sentEdits = favorites.getState().editsByOwner[userId] ?? {};
  const list = await exchangeEdits(api, sentEdits);
  if (session.store.getState().user?.id !== userId) {
    return;
  }
  favorites.setState({confirmedSymbols: list.items.map(({symbol}) => symbol)});
  // Edits that were made during the request stay for the next one.
  updateEdits(favorites, userId, edits => omitSentEdits(edits, sentEdits));
  reportOverflow(runtime, list);
}

/**
 * Sends the user's unsent edits and stores the server's list. It never rejects: after a failure
 * the edits stay stored for the next call.
 */
export function syncFavorites(runtime: AppRuntime): Promise<void> {
  return runtime.favorites
    .runSync(() => syncOnce(runtime))
    .catch(error => {
      if (!(error instanceof ApiError)) {
        runtime.services.crashReporter.reportError(error);
      }
    });
}
