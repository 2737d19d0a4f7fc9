import type {PurchaseProof} from '@services/Billing';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '@stores/createPersistedStore';

export interface PurchasesState {
  /** Purchases that the server has not answered yet. `userId` is absent if nobody was signed in. */
  unsent: {userId?: string; purchase: PurchaseProof}[];
}

export function createPurchasesStore(
  storage: KeyValueStorage,
): PersistedStore<PurchasesState> {
  return createPersistedStore<PurchasesState>(storage, 'purchases', {
    unsent: [],
  });
}
