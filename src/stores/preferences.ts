import type {CapClass} from '@api/schema';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {PastWindow} from '@utils/pastWindow';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** Multiplies the system text size. */
  textScale: number;
  calendarMode: 'upcoming' | 'past';
  calendarFilter: 'all' | 'favorites' | CapClass;
  pastWindow: PastWindow;
}

export function createPreferencesStore(
  storage: KeyValueStorage,
): PersistedStore<Preferences> {
  return createPersistedStore<Preferences>(storage, 'preferences', {
    appearance: 'system',
    textScale: 1,
    calendarMode: 'upcoming',
    calendarFilter: 'all',
    pastWindow: '30D',
  });
}
