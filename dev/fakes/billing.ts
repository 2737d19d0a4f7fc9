import type {Billing, PurchaseProof} from '@services/Billing';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {Clock} from '@services/Services';
import {createPersistedStore} from '@stores/createPersistedStore';

export const PURCHASE_OUTCOMES = [
  'grant',
  'refuse',
  'cancel',
  'defer',
  'unavailable',
] as const;

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

interface StoreAccount {
  outcome: (typeof PURCHASE_OUTCOMES)[number];
  transaction: {transactionId: string; expiresAt: string} | null;
  isFinished: boolean;
}

/** A store whose proofs only the development server accepts. */
export function createFakeBilling(storage: KeyValueStorage, clock: Clock) {
  const store = createPersistedStore<StoreAccount>(storage, 'devBilling', {
    outcome: 'grant',
    transaction: null,
    isFinished: true,
  });
  const loading = store.load();
  const listeners = new Set<(purchase: PurchaseProof) => void>();

  function getProof(): PurchaseProof {
    return {
      store: 'apple',
      proof: JSON.stringify(store.getState().transaction),
    };
  }

  function recordTransaction(durationMs: number): void {
    const transaction = {
      transactionId:
        store.getState().transaction?.transactionId ??
        String(Math.random()).slice(2),
      expiresAt: new Date(clock.getTime() + durationMs).toISOString(),
    };
    store.setState({transaction, isFinished: false});
  }

  function changeEntitlement(durationMs: number): void {
    recordTransaction(durationMs);
    listeners.forEach(listener => listener(getProof()));
  }

  const billing: Billing = {
    manageUrl: 'https://store.example/subscriptions',
    async getOffer() {
      await loading;
      return store.getState().outcome === 'unavailable'
        ? null
        : {price: '$4.99', period: 'P1M'};
    },
    async purchase() {
      const {outcome} = store.getState();
      if (outcome === 'cancel') {
        return {status: 'cancelled'};
      }
      if (outcome === 'defer') {
        return {status: 'pending'};
      }
      if (outcome !== 'grant') {
        throw new Error('The store refused the payment');
      }
      recordTransaction(PERIOD_MS);
      return {status: 'purchased', purchase: getProof()};
    },
    async restore() {
      const {transaction} = store.getState();
      const isActive =
        transaction !== null &&
        Date.parse(transaction.expiresAt) > clock.getTime();
      return isActive ? [getProof()] : [];
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      loading.then(() => !store.getState().isFinished && listener(getProof()));
      return () => listeners.delete(listener);
    },
    async finish() {
      store.setState({isFinished: true});
    },
  };

  return {
    billing,
    store,
    grant: () => changeEntitlement(PERIOD_MS),
    expire: () => changeEntitlement(-PERIOD_MS),
  };
}
