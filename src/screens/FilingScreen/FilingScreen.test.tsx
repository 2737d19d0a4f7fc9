import {Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {choose, openLink, tap} from '@test/actions';
import {buildPage} from '@test/factories';
import {buildCompanyDetail, buildFiling} from '@test/researchFactories';
import {TestDevice} from '@test/TestDevice';
import {getPlainDocumentUrl, isOnDocumentHost} from './documentUrls';

const DOCUMENT_URL = 'https://filings.example/crox/10-k.htm';

async function openFiling(reportUrl = DOCUMENT_URL) {
  const device = new TestDevice();
  device.api.on('GET /companies/CROX', buildCompanyDetail());
  device.api.on('GET /filings', buildPage([buildFiling({reportUrl})]));
  await device.launch();
  await openLink(device, 'quarterbell://company/CROX');
  await choose('Filings');
  await tap(/^10-K · /);
  return device;
}

function getViewerProps(device) {
  return device.services.DocumentViewer.mock.lastCall[0];
}

test.each([
  ['https://filings.example/exhibit.htm', true],
  ['https://FILINGS.example#part-2', true],
  ['http://filings.example/exhibit.htm', false],
  ['https://filings.example.other.example/', false],
  ['https://filings.example@other.example/', false],
  ['https://other.example/@filings.example', false],
  ['https://filings.example:8443/', false],
  ['file:///exhibit.htm', false],
])('loading %s inside the viewer is %s', (url, expected) => {
  expect(isOnDocumentHost(url, DOCUMENT_URL)).toBe(expected);
});

test('the inline viewer prefix is removed', () => {
  expect(
    getPlainDocumentUrl('https://filings.example/ix?doc=/crox/10-k.htm'),
  ).toBe(DOCUMENT_URL);
});

test('shows progress until the document has loaded', async () => {
  const device = await openFiling();
  act(() => getViewerProps(device).onProgress(0.4));
  expect(screen.getByLabelText('Loading the filing')).toHaveAccessibilityValue({
    now: 40,
  });

  act(() => getViewerProps(device).onProgress(1));

  expect(screen.queryByLabelText('Loading the filing')).toBeNull();
});

test('a failed load can be retried', async () => {
  const device = await openFiling();
  act(() => getViewerProps(device).onError());

  await tap('Retry');

  expect(screen.getByLabelText('Loading the filing')).toBeVisible();
});

test('a link to another host is offered in the browser', async () => {
  const device = await openFiling();
  act(() => {
    getViewerProps(device).shouldLoad('https://other.example/');
  });

  await tap('Open');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://other.example/');
});

test('a filing without https never reaches the viewer', async () => {
  const device = await openFiling('http://filings.example/10-k.htm');

  expect(screen.getByText('This filing didn’t open')).toBeVisible();
  expect(device.services.DocumentViewer).not.toHaveBeenCalled();
});

test('shares the address of the filing', async () => {
  const device = await openFiling();

  await tap('Share filing');

  expect(device.services.sharing.shareText).toHaveBeenCalledWith(
    `CROX · 10-K: ${DOCUMENT_URL}`,
  );
});
