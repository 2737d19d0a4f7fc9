import {useStore} from 'zustand';
import type {User} from '@api/schema';
import {useRuntime} from '@context/RuntimeContext';

/** The signed-in user, or null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().session.store, state => state.user);
}
