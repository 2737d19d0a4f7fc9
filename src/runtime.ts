import '@i18n/setup';
import type {QueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import type {StoreApi} from 'zustand/vanilla';
import {createApiClient, type ApiClient} from '@api/client';
import {createQueryClient} from '@api/queryClient';
import type {Services} from '@services/Services';
import type {PersistedStore} from '@stores/createPersistedStore';
import {createPreferencesStore, type Preferences} from '@stores/preferences';
import {createToastStore, type ToastState} from '@stores/toast';
import {createSerialRunner, type SerialRunner} from '@utils/createSerialRunner';
import {
  createSession,
  createSessionMiddleware,
  type Session,
} from './account/session';
import {createAlertsStore, type AlertsState} from './alerts/store';
import {watchUserChanges} from './account/sync';
import {createFavoritesStore, type FavoritesStore} from './favorites/store';
import {LiveConnection} from './live/LiveConnection';
import {createPurchasesStore, type PurchasesState} from './premium/store';

/** The app's state and clients. It lives outside React, so background tasks use it too. */
export interface AppRuntime {
  services: Services;
  api: ApiClient;
  live: LiveConnection;
  queryClient: QueryClient;
  session: Session;
  alerts: PersistedStore<AlertsState>;
  favorites: FavoritesStore;
  preferences: PersistedStore<Preferences>;
  purchases: PersistedStore<PurchasesState>;
  toasts: StoreApi<ToastState>;
  /** Serializes changes to the pending notifications and the widget. */
  runDeviceUpdate: SerialRunner;
  /** Reads the stored state, once however often it is called. */
  load(): Promise<unknown>;
}

export function createRuntime(services: Services): AppRuntime {
  const toasts = createToastStore();
  const storedState = {
    session: createSession(services, () =>
      toasts.getState().showToast({message: t('errors.session_expired')}),
    ),
    alerts: createAlertsStore(services.storage),
    favorites: createFavoritesStore(services.storage),
    purchases: createPurchasesStore(services.storage),
    preferences: createPreferencesStore(services.storage),
  };
  const api = createApiClient(services);
  api.use(createSessionMiddleware(storedState.session));

  let loading: Promise<unknown> | undefined;
  const runtime: AppRuntime = {
    ...storedState,
    services,
    api,
    live: new LiveConnection(services, storedState.session.getToken),
    queryClient: createQueryClient(services.storage),
    toasts,
    runDeviceUpdate: createSerialRunner(),
    load: () =>
      (loading ??= Promise.all(
        Object.values(storedState).map(store => store.load()),
      )),
  };
  watchUserChanges(runtime);
  return runtime;
}
