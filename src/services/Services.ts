import type {Ads} from './Ads';
import type {Billing} from './Billing';
import type {Connectivity} from './Connectivity';
import type {CrashReporter} from './CrashReporter';
import type {DocumentViewer} from './DocumentViewer';
import type {FilePicker} from './FilePicker';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Notifier} from './Notifier';
import type {Sharing} from './Sharing';
import type {TokenStore} from './TokenStore';
import type {WidgetPublisher} from './WidgetPublisher';

export interface AppConfig {
  apiUrl: string;
  version: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
  /** Shown above the tabs when the entry point connects to something other than production. */
  environmentLabel?: string;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** The device's IANA time zone name. */
  getTimeZone(): string;
}

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  fetch(request: Request, options: {signal: AbortSignal}): Promise<Response>;
  openWebSocket(url: string): WebSocket;
  ads: Ads;
  billing: Billing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DocumentViewer: DocumentViewer;
  filePicker: FilePicker;
  notifier: Notifier;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  widget: WidgetPublisher;
}
