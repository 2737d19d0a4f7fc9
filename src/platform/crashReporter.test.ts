import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  addBreadcrumb: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.quarterbell',
  getVersion: () => '1.2.3',
  getBuildNumber: () => '1002003',
}));

const DSN = 'https://key@sentry.quarterbell.example/1';
const PERSONAL_DATA = {
  email: 'ana@example.com',
  token: 'eyJhbGciOiJIUzI1NiJ9.c2Vzc2lvbg.c2lnbmF0dXJl',
  code: '481516',
  'search text': 'weight loss drugs',
};
const stacktrace = {frames: [{function: 'listRows', lineno: 12}]};

function buildEvent(text: string) {
  return {
    message: text,
    logentry: {message: text},
    user: {id: text},
    request: {url: `/companies?search=${text}`, headers: {Authorization: text}},
    extra: {__serialized__: {text}},
    breadcrumbs: [
      {category: 'console', message: text},
      {category: 'xhr', data: {url: `/companies?search=${text}`}},
    ],
    exception: {
      values: [{type: 'TypeError', value: `Failed: ${text}`, stacktrace}],
    },
  };
}

function startReporter() {
  const reporter = createCrashReporter(DSN);
  return {reporter, options: Sentry.init.mock.lastCall[0]};
}

test.each(Object.entries(PERSONAL_DATA))(
  'no %s leaves the device in an error report',
  (_, text) => {
    const {options} = startReporter();
    expect(JSON.stringify(options.beforeSend(buildEvent(text)))).not.toContain(
      text,
    );
  },
);

test('native crash reports get no automatic breadcrumb', () => {
  const {options} = startReporter();
  expect(buildEvent('text').breadcrumbs.map(options.beforeBreadcrumb)).toEqual([
    null,
    null,
  ]);
  expect(options).toMatchObject({
    sendDefaultPii: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
});

test('a report keeps the error type and stack trace', () => {
  const {options} = startReporter();
  expect(options.beforeSend(buildEvent('text')).exception.values).toEqual([
    {type: 'TypeError', stacktrace},
  ]);
});

test('a report keeps the failed calls', () => {
  const {reporter, options} = startReporter();
  const call = {method: 'GET', route: '/companies/{symbol}', status: 503};
  reporter.recordFailedCall(call);
  const breadcrumb = options.beforeBreadcrumb(
    Sentry.addBreadcrumb.mock.lastCall[0],
  );
  expect(
    options.beforeSend({breadcrumbs: [breadcrumb]}).breadcrumbs,
  ).toMatchObject([{data: call}]);
});

test('the release names the installed build', () => {
  expect(startReporter().options.release).toBe('app.quarterbell@1.2.3+1002003');
});

test('Sentry does not start without a DSN', () => {
  Sentry.init.mockClear();
  createCrashReporter('');
  expect(Sentry.init).not.toHaveBeenCalled();
});
