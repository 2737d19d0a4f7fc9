import type {LiveProtocol} from '@api/schema';
import type {Services} from '@services/Services';

export type ServerMessage = LiveProtocol['serverMessage'];

export interface LiveListener {
  onMessage(message: ServerMessage): void;
  /** A socket other than the first is ready, so messages can have been missed. */
  onReconnect(): void;
  onUnauthorized(): void;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the clients that one outage disconnected. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}

/** The app's one WebSocket. It reconnects after a failure and restores its subscriptions. */
export class LiveConnection {
  private readonly subscriberCounts = new Map<string, number>();
  private socket: WebSocket | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private socketCount = 0;
  private failureCount = 0;
  private state: 'closed' | 'open' | 'ready' = 'closed';

  constructor(
    private readonly services: Services,
    private readonly getToken: () => Promise<string | null>,
  ) {}

  /** Opens a socket with the current token, in place of any earlier socket. */
  connect(listener: LiveListener): void {
    this.disconnect();
    const {config, crashReporter, openWebSocket} = this.services;
    const socket = openWebSocket(
      `${config.apiUrl.replace(/^http/, 'ws')}/live`,
    );
    this.socket = socket;
    this.socketCount += 1;
    socket.onopen = () => {
      if (this.socket === socket) {
        this.state = 'open';
        this.sendHello(socket).catch(crashReporter.reportError);
      } else {
        socket.close();
      }
    };
    socket.onmessage = ({data}) => {
      if (this.socket === socket) {
        this.handleMessage(JSON.parse(data), listener);
      }
    };
    socket.onclose = ({code}) => {
      if (this.socket === socket) {
        this.handleClose(code, listener);
      }
    };
  }

  disconnect(): void {
    const {socket, state} = this;
    clearTimeout(this.retryTimeout);
    this.socket = null;
    this.state = 'closed';
    // Android ignores close() on a socket that is connecting, so `onopen` closes that one.
    if (state !== 'closed') {
      socket?.close();
    }
  }

  /** Subscribes to `topic` on this and every later socket. Returns the unsubscriber. */
  subscribe(topic: string): () => void {
    const getCount = () => this.subscriberCounts.get(topic) ?? 0;
    this.subscriberCounts.set(topic, getCount() + 1);
    if (this.state === 'ready' && getCount() === 1) {
      this.send({type: 'subscribe', topic});
    }
    return () => {
      this.subscriberCounts.set(topic, getCount() - 1);
      if (getCount() === 0) {
        this.subscriberCounts.delete(topic);
        if (this.state === 'ready') {
          this.send({type: 'unsubscribe', topic});
        }
      }
    };
  }

  private async sendHello(socket: WebSocket): Promise<void> {
    const token = await this.getToken();
    if (this.socket === socket) {
      this.send({type: 'hello', token});
    }
  }

  private send(message: LiveProtocol['clientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerMessage, listener: LiveListener): void {
    if (message.type !== 'ready') {
      listener.onMessage(message);
      return;
    }
    this.state = 'ready';
    this.failureCount = 0;
    for (const topic of this.subscriberCounts.keys()) {
      this.send({type: 'subscribe', topic});
    }
    if (this.socketCount > 1) {
      listener.onReconnect();
    }
  }

  private handleClose(code: number | undefined, listener: LiveListener): void {
    this.socket = null;
    this.state = 'closed';
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      listener.onUnauthorized();
      return;
    }
    this.retryTimeout = setTimeout(
      () => this.connect(listener),
      getRetryDelay(this.failureCount),
    );
    this.failureCount += 1;
  }
}
