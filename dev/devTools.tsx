import {createStore} from 'zustand/vanilla';
import type {DocumentViewerProps} from '@services/DocumentViewer';
import type {Services} from '@services/Services';
import type {WidgetPayload} from '@services/WidgetPublisher';
import {version} from '../package.json';
import {fakeAds} from './fakes/ads';
import {createFakeBilling} from './fakes/billing';
import {createSwitchableNetwork} from './fakes/network';
import {getLoopbackUrl, type Ports} from './ports';

const SAMPLE_FILING_ORIGIN = 'https://filings.sample.example';

type DeviceServices = Pick<
  Services,
  | 'clock'
  | 'DocumentViewer'
  | 'filePicker'
  | 'notifier'
  | 'sharing'
  | 'storage'
  | 'tokenStore'
  | 'widget'
>;

export type DevTools = ReturnType<typeof createDevTools>;

/** Completes `device` with stand-ins and returns the controls that the dev panel operates. */
export function createDevTools(ports: Ports, device: DeviceServices) {
  const network = createSwitchableNetwork(device.storage);
  const fakeStore = createFakeBilling(device.storage, device.clock);
  const widgetPayload = createStore<WidgetPayload>(() => ({items: []}));
  const documentOrigin = `${getLoopbackUrl(ports.provider)}/documents`;

  function SampleDocumentViewer({
    url,
    shouldLoad,
    ...props
  }: DocumentViewerProps) {
    return (
      <device.DocumentViewer
        {...props}
        url={url.replace(SAMPLE_FILING_ORIGIN, documentOrigin)}
        shouldLoad={linkUrl =>
          shouldLoad(linkUrl.replace(documentOrigin, SAMPLE_FILING_ORIGIN))
        }
      />
    );
  }

  const services: Services = {
    ...device,
    ...network.services,
    config: {
      apiUrl: getLoopbackUrl(ports.api),
      version,
      supportEmail: 'support@quarterbell.example',
      termsUrl: 'https://quarterbell.example/terms',
      privacyUrl: 'https://quarterbell.example/privacy',
      environmentLabel: 'Sample data',
    },
    ads: fakeAds,
    billing: fakeStore.billing,
    crashReporter: {reportError: console.error, recordFailedCall() {}},
    DocumentViewer: SampleDocumentViewer,
    widget: {
      publish(payload) {
        widgetPayload.setState(payload);
        return device.widget.publish(payload);
      },
    },
  };
  return {ports, services, network: network.store, fakeStore, widgetPayload};
}
