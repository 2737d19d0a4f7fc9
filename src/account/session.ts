import type {Middleware} from 'openapi-fetch';
import type {SignIn, User} from '@api/schema';
import type {Services} from '@services/Services';
import {
  createPersistedStore,
  type PersistedStore,
} from '@stores/createPersistedStore';

export interface Session {
  /** `user` is null for a guest. */
  store: PersistedStore<{user: User | null}>;
  load(): Promise<void>;
  getToken(): Promise<string | null>;
  start(signIn: SignIn): Promise<void>;
  end(): Promise<void>;
  /** Ends a session that the server has refused, and tells the user. */
  expire(): Promise<void>;
  /** Calls `listener` on sign-in and sign-out. Returns the unsubscriber. */
  onUserChange(listener: (user: User | null) => void): () => void;
}

export function createSession(
  {crashReporter, storage, tokenStore}: Services,
  onExpired: () => void,
): Session {
  const store = createPersistedStore<{user: User | null}>(storage, 'session', {
    user: null,
  });
  let token: string | null = null;

  async function end(): Promise<void> {
    token = null;
    store.setState({user: null});
    await tokenStore.clearToken();
  }

  return {
    store,
    load: store.load,
    async getToken() {
      // A keychain item survives an iOS reinstall. Without a stored user it is never read.
      if (store.getState().user === null) {
        return null;
      }
      // An unreadable keychain must not block public reads. The next 401 ends the session.
      token ??= await tokenStore.getToken().catch(error => {
        crashReporter.reportError(error);
        return null;
      });
      return token;
    },
    async start(signIn) {
      await tokenStore.setToken(signIn.token);
      token = signIn.token;
      store.setState({user: signIn.user});
    },
    end,
    expire() {
      onExpired();
      return end();
    },
    onUserChange: listener =>
      store.subscribe(({user}, previous) => {
        if (user?.id !== previous.user?.id) {
          listener(user);
        }
      }),
  };
}

/** Sends the bearer token, and ends the session when the server answers it with 401. */
export function createSessionMiddleware(session: Session): Middleware {
  async function getAuthorization(): Promise<string | null> {
    const token = await session.getToken();
    return token === null ? null : `Bearer ${token}`;
  }
  return {
    async onRequest({request}) {
      const authorization = await getAuthorization();
      if (authorization !== null) {
        request.headers.set('Authorization', authorization);
      }
    },
    async onResponse({request, response}) {
      // A late reply to an earlier session's request must not end the current one.
      if (
        response.status === 401 &&
        session.store.getState().user !== null &&
        request.headers.get('Authorization') === (await getAuthorization())
      ) {
        await session.expire();
      }
    },
  };
}
