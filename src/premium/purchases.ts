import {hasErrorStatus} from '@api/ApiError';
import {getBody} from '@api/client';
import {subscribeToResume} from '@api/subscribeToResume';
import type {PurchaseProof} from '@services/Billing';
import type {AppRuntime} from '../runtime';
import {getAdConsentOptions} from './adConsent';

const RETRY_INTERVAL_MS = 60_000;

function removeUnsent({purchases}: AppRuntime, {proof}: PurchaseProof): void {
  purchases.setState(({unsent}) => ({
    unsent: unsent.filter(entry => entry.purchase.proof !== proof),
  }));
}

/**
 * Sends `purchase` to the server, which decides the entitlement. The purchase stays stored until
 * the server has accepted or refused it, so a failure here only delays it.
 */
export async function submitPurchase(
  runtime: AppRuntime,
  purchase: PurchaseProof,
): Promise<void> {
  const {api, purchases, services, session} = runtime;
  const userId = session.store.getState().user?.id;
  if (
    !purchases
      .getState()
      .unsent.some(entry => entry.purchase.proof === purchase.proof)
  ) {
    purchases.setState(({unsent}) => ({
      unsent: [...unsent, {userId, purchase}],
    }));
  }
  if (userId === undefined) {
    return;
  }
  try {
    const user = await getBody(api.POST('/subscriptions', {body: purchase}));
    if (session.store.getState().user?.id === user.id) {
      session.store.setState({user});
    }
  } catch (error) {
    if (hasErrorStatus(error, 400)) {
      removeUnsent(runtime, purchase);
    }
    throw error;
  }
  removeUnsent(runtime, purchase);
  // The store delivers an unfinished purchase again, so this failure loses nothing.
  await services.billing
    .finish(purchase)
    .catch(services.crashReporter.reportError);
}

/** Sends the stored purchases that the current user made, or that arrived while signed out. */
export async function submitUnsentPurchases(
  runtime: AppRuntime,
): Promise<void> {
  const currentUserId = runtime.session.store.getState().user?.id;
  await Promise.allSettled(
    runtime.purchases
      .getState()
      .unsent.filter(({userId = currentUserId}) => userId === currentUserId)
      .map(({purchase}) => submitPurchase(runtime, purchase)),
  );
}

/** Forwards store events, retries unsent purchases and asks for ad consent where ads will show. */
export function startPremiumSync(runtime: AppRuntime): () => void {
  const {queryClient, services, session} = runtime;
  const submitUnsent = () => submitUnsentPurchases(runtime);
  submitUnsent();
  if (!session.store.getState().user?.premium) {
    queryClient.prefetchQuery(getAdConsentOptions(services.ads));
  }
  const interval = setInterval(submitUnsent, RETRY_INTERVAL_MS);
  const stopFunctions = [
    services.billing.onEntitlementChange(purchase => {
      submitPurchase(runtime, purchase).catch(() => {
        // The purchase is stored and retried.
      });
    }),
    session.onUserChange(submitUnsent),
    subscribeToResume(submitUnsent),
    () => clearInterval(interval),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
