import type {Services} from '@services/Services';
import {createPersistedStore} from '@stores/createPersistedStore';
import type {KeyValueStorage} from '@services/KeyValueStorage';

export const NETWORK_MODES = ['online', 'offline', 'slow', 'failing'] as const;

export type NetworkMode = (typeof NETWORK_MODES)[number];

const SLOW_DELAY_MS = 4000;

const ABNORMAL_CLOSE_CODE = 1006;

/** A socket that fails without opening, as one does on a phone with no connection. */
function createRefusedSocket(): WebSocket {
  const socket = {onclose(_event: {code: number}) {}, close() {}};
  setTimeout(() => socket.onclose({code: ABNORMAL_CLOSE_CODE}));
  return socket as unknown as WebSocket;
}

/** The real network behind a switch. Like airplane mode, the setting survives a restart. */
export function createSwitchableNetwork(storage: KeyValueStorage) {
  const store = createPersistedStore<{mode: NetworkMode}>(
    storage,
    'devNetwork',
    {
      mode: 'online',
    },
  );
  const loading = store.load();
  const isOnline = () => store.getState().mode !== 'offline';

  const services: Pick<Services, 'fetch' | 'openWebSocket' | 'connectivity'> = {
    async fetch(request, options) {
      await loading;
      const {mode} = store.getState();
      if (mode === 'offline') {
        throw new TypeError('Network request failed');
      }
      if (mode === 'failing') {
        return new Response('Service Unavailable', {status: 503});
      }
      if (mode === 'slow') {
        await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
      }
      return fetch(request, options);
    },
    openWebSocket(url) {
      if (!isOnline()) {
        return createRefusedSocket();
      }
      const socket = new WebSocket(url);
      const unsubscribe = store.subscribe(() => {
        if (!isOnline() && socket.readyState === WebSocket.OPEN) {
          socket.close();
        }
      });
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline());
        return store.subscribe(() => listener(isOnline()));
      },
    },
  };
  return {store, services};
}
