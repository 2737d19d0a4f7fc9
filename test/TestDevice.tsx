import {act, render, screen} from '@testing-library/react-native';
import {fakeAds} from '@dev/fakes/ads';
import {createFakeBilling} from '@dev/fakes/billing';
import {App} from '@src/App';
import {createRuntime, type AppRuntime} from '@src/runtime';
import {buildUser} from './factories';
import {FakeApi} from './fakes/FakeApi';
import {FakeSocket} from './fakes/FakeSocket';
import {createFakeNotifier} from './fakes/notifier';
import {createMemoryStorage} from './fakes/storage';

/** Runs the timers and promises of the next `durationMs` milliseconds. */
export function advanceTime(durationMs = 100): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A phone made of fakes. Its storage outlives each launch of the app. */
export class TestDevice {
  readonly api = new FakeApi();
  readonly sockets: FakeSocket[] = [];
  timeZone = 'America/New_York';
  token: string | null = null;
  private isMounted = false;
  private readonly connectivityListeners = new Set<
    (isOnline: boolean) => void
  >();
  private readonly storage = createMemoryStorage();
  private readonly clock = {
    getTime: () => Date.now(),
    getTimeZone: () => this.timeZone,
  };
  readonly fakeStore = createFakeBilling(this.storage, this.clock);

  readonly services = {
    config: {
      apiUrl: 'https://api.quarterbell.example',
      version: '1.0.0',
      supportEmail: 'support@quarterbell.example',
      termsUrl: 'https://quarterbell.example/terms',
      privacyUrl: 'https://quarterbell.example/privacy',
    },
    clock: this.clock,
    fetch: this.api.fetch,
    openWebSocket: (url: string) => {
      const socket = new FakeSocket(url);
      this.sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    ads: {...fakeAds},
    billing: this.fakeStore.billing,
    connectivity: {
      subscribe: (listener: (isOnline: boolean) => void) => {
        listener(this.api.isReachable);
        this.connectivityListeners.add(listener);
        return () => this.connectivityListeners.delete(listener);
      },
    },
    crashReporter: {reportError: jest.fn(), recordFailedCall: jest.fn()},
    DocumentViewer: jest.fn(() => null),
    filePicker: {pickFile: jest.fn()},
    notifier: createFakeNotifier(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    storage: this.storage,
    tokenStore: {
      getToken: async () => this.token,
      setToken: async (token: string) => {
        this.token = token;
      },
      clearToken: async () => {
        this.token = null;
      },
    },
    widget: {publish: jest.fn(async () => {})},
  };

  runtime: AppRuntime = createRuntime(this.services);

  /** Starts the app from cold, with only what it has stored. */
  async launch(): Promise<void> {
    if (this.isMounted) {
      screen.unmount();
    }
    this.runtime = createRuntime(this.services);
    render(<App runtime={this.runtime} />);
    this.isMounted = true;
    await advanceTime(0);
    await advanceTime();
    await advanceTime();
  }

  /** Stores a session without going through the sign-in screen. */
  async signIn(user = buildUser()): Promise<void> {
    await act(() =>
      this.runtime.session.start({token: `token-${user.id}`, user}),
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.api.isReachable = isOnline;
    await act(async () =>
      this.connectivityListeners.forEach(listener => listener(isOnline)),
    );
    await advanceTime();
  }
}
