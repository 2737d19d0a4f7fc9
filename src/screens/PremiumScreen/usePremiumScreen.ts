import {useMutation, useQuery} from '@tanstack/react-query';
import {t} from 'i18next';
import {hasErrorStatus} from '@api/ApiError';
import {TRANSIENT_QUERY} from '@api/queryClient';
import {useRuntime} from '@context/RuntimeContext';
import {useRequireSignIn} from '@hooks/useRequireSignIn';
import {useUser} from '@hooks/useUser';
import type {PurchaseProof} from '@services/Billing';
import {submitPurchase} from '@src/premium/purchases';
import type {AppRuntime} from '@src/runtime';

export type PurchaseNotice =
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'unconfirmed'
  | 'refused'
  | 'nothingToRestore';

async function confirmPurchases(
  runtime: AppRuntime,
  purchases: PurchaseProof[],
): Promise<PurchaseNotice | null> {
  try {
    await Promise.all(
      purchases.map(purchase => submitPurchase(runtime, purchase)),
    );
  } catch (error) {
    return hasErrorStatus(error, 400) ? 'refused' : 'unconfirmed';
  }
  return runtime.session.store.getState().user?.premium
    ? null
    : 'nothingToRestore';
}

async function runStoreAction(
  runtime: AppRuntime,
  action: 'purchase' | 'restore',
): Promise<PurchaseNotice | null> {
  const {billing} = runtime.services;
  const {user} = runtime.session.store.getState();
  // The account that a guest has just signed in to can already be subscribed.
  if (user === null || user.premium) {
    return null;
  }
  if (action === 'restore') {
    return confirmPurchases(runtime, await billing.restore());
  }
  const result = await billing.purchase(user.id);
  return result.status === 'purchased'
    ? confirmPurchases(runtime, [result.purchase])
    : result.status;
}

export function usePremiumScreen() {
  const runtime = useRuntime();
  const user = useUser();
  const requireSignIn = useRequireSignIn();
  const offerQuery = useQuery({
    queryKey: ['offer'],
    queryFn: () => runtime.services.billing.getOffer(),
    staleTime: 0,
    meta: TRANSIENT_QUERY,
  });
  const mutation = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      runStoreAction(runtime, action),
  });
  return {
    user,
    offerQuery,
    runningAction: mutation.isPending ? mutation.variables : null,
    notice: mutation.isError ? 'failed' : mutation.data,
    startAction: (action: 'purchase' | 'restore') =>
      requireSignIn(t('premium.signInReason'), () => mutation.mutate(action)),
  } as const;
}
