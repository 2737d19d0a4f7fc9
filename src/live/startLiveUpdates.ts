import {focusManager, onlineManager} from '@tanstack/react-query';
import {getVotesKey, storeTally} from '@api/queries/votes';
import type {AccountChange} from '@api/schema';
import {refreshUser} from '../account/sync';
import {syncFavorites} from '../favorites/sync';
import type {AppRuntime} from '../runtime';
import {applyEarnings} from './applyEarnings';
import type {LiveListener, ServerMessage} from './LiveConnection';

function applyAccountChange(runtime: AppRuntime, change: AccountChange): void {
  const userId = runtime.session.store.getState().user?.id;
  switch (change) {
    case 'favorites':
      syncFavorites(runtime);
      break;
    case 'premium':
      refreshUser(runtime);
      break;
    case 'alerts':
    case 'votes':
      runtime.queryClient.invalidateQueries({
        queryKey: ['account', userId, change],
      });
      break;
    case 'session_revoked':
      // The server then closes the revoked sockets with 4401.
      break;
  }
}

function applyMessage(runtime: AppRuntime, message: ServerMessage): void {
  const {queryClient, session} = runtime;
  const userId = session.store.getState().user?.id;
  switch (message.type) {
    case 'earnings':
      applyEarnings(queryClient, message.items);
      queryClient.invalidateQueries({queryKey: getVotesKey(userId)});
      break;
    case 'tally':
      storeTally(queryClient, userId, message.tally);
      break;
    case 'account':
      applyAccountChange(runtime, message.change);
      break;
  }
}

/** The server does not replay the messages that were sent while the socket was closed. */
function refetchLiveData(runtime: AppRuntime): void {
  for (const rootKey of ['calendar', 'companies', 'account']) {
    runtime.queryClient.invalidateQueries(
      {queryKey: [rootKey]},
      {cancelRefetch: false},
    );
  }
  refreshUser(runtime);
  syncFavorites(runtime);
}

/** Keeps the socket open while the app is in the foreground and online. Returns the stop function. */
export function startLiveUpdates(runtime: AppRuntime): () => void {
  const {live, services, session} = runtime;
  const listener: LiveListener = {
    onMessage: message => applyMessage(runtime, message),
    onReconnect: () => refetchLiveData(runtime),
    onUnauthorized: () =>
      session.expire().catch(services.crashReporter.reportError),
  };

  function updateConnection() {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      live.connect(listener);
    } else {
      live.disconnect();
    }
  }

  updateConnection();
  const stopFunctions = [
    live.subscribe('earnings'),
    focusManager.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
    session.onUserChange(updateConnection),
    () => live.disconnect(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
