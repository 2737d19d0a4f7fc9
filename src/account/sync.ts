import {deleteQueries} from '@api/queryClient';
import {subscribeToResume} from '@api/subscribeToResume';
import {clearConfirmedAlerts} from '../alerts/sync';
import {mergeGuestFavorites} from '../favorites/edits';
import {syncFavorites} from '../favorites/sync';
import type {AppRuntime} from '../runtime';

const RETRY_INTERVAL_MS = 30_000;

/** Updates the stored user from the server. A failure leaves the stored one in place. */
export async function refreshUser({api, session}: AppRuntime): Promise<void> {
  const storedUser = session.store.getState().user;
  if (storedUser === null) {
    return;
  }
  const reply = await api.GET('/account').catch(() => null);
  // A sign-out or purchase during the request is newer than this reply.
  if (reply?.data && session.store.getState().user === storedUser) {
    session.store.setState({user: reply.data});
  }
}

/** A list that was filtered by `symbols` reveals the account's favorites too. */
function isAccountQuery(queryHash: string): boolean {
  return queryHash.startsWith('["account"') || queryHash.includes('"symbols":');
}

/** Merges or removes device data when the user changes, which a background task can cause too. */
export function watchUserChanges(runtime: AppRuntime): void {
  const {favorites, queryClient, services, session} = runtime;
  session.onUserChange(user => {
    if (user !== null) {
      mergeGuestFavorites(runtime, user.id);
      return;
    }
    clearConfirmedAlerts(runtime);
    favorites.setState({confirmedSymbols: [], overflowSymbols: []});
    deleteQueries(queryClient, services.storage, isAccountQuery).catch(
      services.crashReporter.reportError,
    );
  });
}

/** Syncs the user and favorites on launch and resume, and retries unsent edits. */
export function startAccountSync(runtime: AppRuntime): () => void {
  const {favorites, session} = runtime;

  function syncAccount() {
    refreshUser(runtime);
    syncFavorites(runtime);
  }

  function retryUnsentEdits() {
    const {user} = session.store.getState();
    if (user !== null && user.id in favorites.getState().editsByOwner) {
      syncFavorites(runtime);
    }
  }

  syncAccount();
  const interval = setInterval(retryUnsentEdits, RETRY_INTERVAL_MS);
  const stopFunctions = [
    subscribeToResume(syncAccount),
    session.onUserChange(() => syncFavorites(runtime)),
    () => clearInterval(interval),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
