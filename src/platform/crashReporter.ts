import {
  getBuildNumber,
  getBundleId,
  getVersion,
} from 'react-native-device-info';
import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '@services/CrashReporter';

const FAILED_CALL_CATEGORY = 'failed-call';

/** The SDK's own breadcrumbs hold URLs and console output, which can contain user input. */
function isFailedCall({category}: Sentry.Breadcrumb): boolean {
  return category === FAILED_CALL_CATEGORY;
}

/** Keeps error types and stack traces. Messages go, since no pattern can recognize search text. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: undefined,
    logentry: undefined,
    breadcrumbs: event.breadcrumbs?.filter(isFailedCall),
    exception: {
      values: event.exception?.values?.map(({type, stacktrace, mechanism}) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}

/** Starts Sentry, which also captures unhandled errors. With an empty `dsn` it sends nothing. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (dsn !== '') {
    Sentry.init({
      dsn,
      release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
      dist: getBuildNumber(),
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Native crash reports skip the two callbacks below, so their breadcrumbs are turned off.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
      enableMemoryIntrospection: false,
      beforeBreadcrumb: breadcrumb =>
        isFailedCall(breadcrumb) ? breadcrumb : null,
      beforeSend: scrubEvent,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    recordFailedCall({method, route, status}) {
      Sentry.addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        data: {method, route, status},
      });
    },
  };
}
