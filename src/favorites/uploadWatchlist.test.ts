import {createApiClient} from '@api/client';
import {TestDevice} from '@test/TestDevice';
import {uploadWatchlistFile, uploadWatchlistText} from './uploadWatchlist';

// Jest's globals are Node's, so these load the implementations that React Native ships.
const {fetch, Headers, Request} = jest.requireActual('whatwg-fetch');
const NativeFormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;

/** Installs React Native's networking globals, and records what reaches XMLHttpRequest. */
function createNativeClient() {
  const sentRequest = {headers: {}, body: undefined};
  class RecordingXhr {
    open() {}
    setRequestHeader(name, value) {
      sentRequest.headers[name.toLowerCase()] = value;
    }
    send(body) {
      sentRequest.body = body;
      this.onerror();
    }
  }
  Object.assign(global, {
    Headers,
    Request,
    FormData: NativeFormData,
    XMLHttpRequest: RecordingXhr,
  });
  const api = createApiClient({...new TestDevice().services, fetch});
  return {api, sentRequest};
}

beforeEach(() => {
  jest.useRealTimers();
});

test('a picked file reaches the native layer as a part with its URI', async () => {
  const {api, sentRequest} = createNativeClient();
  const file = {uri: 'content://1', name: 'a.csv', type: 'text/csv'};

  await uploadWatchlistFile(api, file).catch(() => {});

  expect(sentRequest.body.getParts()).toMatchObject([
    {fieldName: 'file', uri: 'content://1'},
  ]);
  expect(sentRequest.headers).not.toHaveProperty('content-type');
});

test('pasted text reaches the native layer as a multipart file', async () => {
  const {api, sentRequest} = createNativeClient();

  await uploadWatchlistText(api, 'AAPL, CROX').catch(() => {});

  const [, boundary] = sentRequest.headers['content-type'].split('boundary=');
  expect(sentRequest.body).toMatch(
    new RegExp(
      `^--${boundary}\r\n.*name="file"; filename=[^]*\r\n\r\nAAPL, CROX\r\n--${boundary}--`,
    ),
  );
});
