import {AppState, Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';
import type {Billing, PurchaseProof} from '@services/Billing';
import NativeBilling from './specs/NativeBilling';

const PRODUCT_ID = 'premium_monthly';

function observePurchases(): void {
  NativeBilling.observePurchases().catch(() => {
    // The store is unreachable or absent. It keeps its unfinished purchases for the next call.
  });
}

export function createBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  const buildPurchase = (proof: string): PurchaseProof => ({store, proof});

  return {
    manageUrl:
      store === 'apple'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${getBundleId()}`,
    // The iOS module's nil arrives as undefined.
    getOffer: async () => (await NativeBilling.getOffer(PRODUCT_ID)) ?? null,
    async purchase(accountId) {
      const {status, proof} = await NativeBilling.purchase(
        PRODUCT_ID,
        accountId,
      );
      if (status !== 'purchased') {
        return {status};
      }
      if (proof === undefined) {
        throw new Error(`The purchase of ${PRODUCT_ID} has no proof.`);
      }
      return {status, purchase: buildPurchase(proof)};
    },
    restore: async () => (await NativeBilling.restore()).map(buildPurchase),
    onEntitlementChange(listener) {
      const subscriptions = [
        NativeBilling.onPurchase(proof => listener(buildPurchase(proof))),
        // Google Play sends no event for a payment that completed while the app was suspended.
        AppState.addEventListener('change', state => {
          if (state === 'active') {
            observePurchases();
          }
        }),
      ];
      observePurchases();
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    finish: ({proof}) => NativeBilling.finish(proof),
  };
}
