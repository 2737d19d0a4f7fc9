import type {AlertSettings} from '@api/schema';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '@stores/createPersistedStore';

export interface AlertEdits {
  /** By symbol: whether the bell is on. */
  bells: Record<string, boolean>;
  settings: Partial<AlertSettings>;
}

export interface AlertsState {
  /** The account that the other fields belong to. */
  ownerId: string | null;
  /** As the server last returned them. */
  confirmed: {symbols: string[]; settings: AlertSettings};
  /** Not yet received by the server. */
  edits: AlertEdits;
}

export const INITIAL_ALERTS_STATE: AlertsState = {
  ownerId: null,
  confirmed: {
    symbols: [],
    settings: {
      alertAllFavorites: false,
      eveningReminder: false,
      dateChangeEmail: true,
    },
  },
  edits: {bells: {}, settings: {}},
};

export function createAlertsStore(
  storage: KeyValueStorage,
): PersistedStore<AlertsState> {
  return createPersistedStore(storage, 'alerts', INITIAL_ALERTS_STATE);
}

/** Another account's state, or any state for a guest, reads as the initial one. */
export function getOwnedState(
  state: AlertsState,
  userId: string | undefined,
): AlertsState {
  return state.ownerId === userId
    ? state
    : {...INITIAL_ALERTS_STATE, ownerId: userId ?? null};
}

export function getAlertSettings({
  confirmed,
  edits,
}: AlertsState): AlertSettings {
  return {...confirmed.settings, ...edits.settings};
}

/** The companies whose bell is on, plus `favorites` when the setting covers them all. */
export function listAlertedSymbols(
  state: AlertsState,
  favorites: Iterable<string>,
): string[] {
  const {confirmed, edits} = state;
  const bellSymbols = [
    ...confirmed.symbols,
    ...Object.keys(edits.bells),
  ].filter(symbol => edits.bells[symbol] !== false);
  const favoriteSymbols = getAlertSettings(state).alertAllFavorites
    ? favorites
    : [];
  return [...new Set([...bellSymbols, ...favoriteSymbols])].sort();
}
