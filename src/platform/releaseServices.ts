import {Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {Services} from '@services/Services';
import type {release} from '../../app.json';
import {createAds} from './ads';
import {createBilling} from './billing';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createDeviceServices} from './deviceServices';

export function createReleaseServices(settings: typeof release): Services {
  const {apiUrl, supportEmail, termsUrl, privacyUrl} = settings;
  return {
    // First, so that a failure in another service's set-up is reported.
    crashReporter: createCrashReporter(settings.sentryDsn),
    ...createDeviceServices(),
    config: {apiUrl, version: getVersion(), supportEmail, termsUrl, privacyUrl},
    fetch: (request, options) => fetch(request, options),
    openWebSocket: url => new WebSocket(url),
    ads: createAds(
      Platform.OS === 'ios' ? settings.iosAdUnitId : settings.androidAdUnitId,
    ),
    billing: createBilling(),
    connectivity: createConnectivity(apiUrl),
  };
}
