import {INITIAL_ALERTS_STATE} from '../alerts/store';
import {syncAlerts} from '../alerts/sync';
import {updateEdits} from '../favorites/store';
import {syncFavorites} from '../favorites/sync';
import type {AppRuntime} from '../runtime';

/** Unlike an expired session, this also drops the user's unsent edits. */
async function forgetUser(
  {alerts, favorites, session}: AppRuntime,
  userId: string,
): Promise<void> {
  updateEdits(favorites, userId, () => ({}));
  alerts.setState(INITIAL_ALERTS_STATE);
  await session.end();
}

function sendUnsentEdits(
  runtime: AppRuntime,
  userId: string,
): Promise<unknown> {
  const {bells, settings} = runtime.alerts.getState().edits;
  const hasAlertEdits = Object.keys({...bells, ...settings}).length > 0;
  const hasFavoriteEdits = userId in runtime.favorites.getState().editsByOwner;
  return Promise.allSettled([
    hasAlertEdits && syncAlerts(runtime),
    hasFavoriteEdits && syncFavorites(runtime),
  ]);
}

/** Signs out on this device, also while the server is unreachable. */
export async function signOut(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  const {api, session} = runtime;
  await sendUnsentEdits(runtime, userId);
  const token = await session.getToken();
  // The session ends first, so that the revocation is not reported as an expiry.
  await forgetUser(runtime, userId);
  api
    .POST('/auth/sign-out', {headers: {Authorization: `Bearer ${token}`}})
    .catch(() => {
      // The device no longer holds the token, which expires on the server.
    });
}

export async function deleteAccount(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  await runtime.api.DELETE('/account');
  await forgetUser(runtime, userId);
}
