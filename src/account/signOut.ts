import {updateEdits} from '../favorites/store';
import {syncFavorites} from '../favorites/sync';
import type {AppRuntime} from '../runtime';

/** Unlike an expired session, this also drops the user's unsent edits. */
async function forgetUser(
  {favorites, session}: AppRuntime,
  userId: string,
): Promise<void> {
  updateEdits(favorites, userId, () => ({}));
  await session.end();
}

/** Signs out on this device, also while the server is unreachable. */
export async function signOut(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  const {api, favorites, session} = runtime;
  if (userId in favorites.getState().editsByOwner) {
    await syncFavorites(runtime);
  }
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
