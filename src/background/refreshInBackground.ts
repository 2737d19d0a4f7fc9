import {getFollowedCompaniesOptions} from '@api/queries/followedCompanies';
import {syncAlerts} from '../alerts/sync';
import {syncFavorites} from '../favorites/sync';
import {submitUnsentPurchases} from '../premium/purchases';
import type {AppRuntime} from '../runtime';
import {reconcileDevice} from './reconcileDevice';

/** Runs while the app is closed. Without a connection it reconciles from the stored data. */
export async function refreshInBackground(runtime: AppRuntime): Promise<void> {
  await runtime.load();
  await Promise.allSettled([
    syncFavorites(runtime),
    syncAlerts(runtime),
    submitUnsentPurchases(runtime),
  ]);
  const options = getFollowedCompaniesOptions(runtime);
  // In a new process, the first fetch only restores the stored response.
  await runtime.queryClient.prefetchQuery(options);
  await runtime.queryClient.refetchQueries({queryKey: options.queryKey});
  await reconcileDevice(runtime);
}
