import {createStore, type StoreApi} from 'zustand/vanilla';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import {createSerialRunner, type SerialRunner} from '@utils/createSerialRunner';

export type PersistedStore<State> = StoreApi<State> & {
  /** Reads the stored state. An unreadable entry leaves the initial state. */
  load(): Promise<void>;
  /** Runs the store's exchanges with the server in order, so that an old reply cannot win. */
  runSync: SerialRunner;
};

/** Creates a store that writes each change to the storage entry `name`. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  return {
    ...store,
    load: async () => store.persist.rehydrate(),
    runSync: createSerialRunner(),
  };
}
