import {fireEvent, screen} from '@testing-library/react-native';
import {addFavorites} from '@src/favorites/edits';
import {listRowSymbols, openTab, tap} from '@test/actions';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {advanceTime, TestDevice} from '@test/TestDevice';

const PREVIEW = {
  symbols: ['AAPL', 'CROX'],
  companies: [
    {symbol: 'AAPL', name: 'Apple'},
    {symbol: 'CROX', name: 'Crocs'},
  ],
  skippedRows: [{line: 1, text: 'VTSAX', reason: 'fund'}],
};

async function pasteSymbols(favoriteSymbols = ['MSFT']) {
  const device = new TestDevice();
  device.api.on('POST /favorites/import', PREVIEW);
  addFavorites(device.runtime, favoriteSymbols);
  await device.launch();
  await openTab('Favorites');
  await tap('Manage favorites');
  await tap(/^Import a watchlist/);
  fireEvent.changeText(screen.getByLabelText('Paste symbols'), 'aapl crox');
  await advanceTime();
  return device;
}

test('confirming adds only the checked companies', async () => {
  await pasteSymbols();
  await tap('Review symbols');
  await advanceTime();

  fireEvent.press(screen.getByRole('checkbox', {name: 'AAPL, Apple'}));
  await tap('Add 1 company');

  expect(new Set(listRowSymbols())).toEqual(new Set(['CROX', 'MSFT']));
});

test('only the companies that fit under the limit are checked', async () => {
  await pasteSymbols(Array.from({length: 199}, (_, index) => `S${index}`));

  await tap('Review symbols');
  await advanceTime();

  expect(screen.getByRole('checkbox', {name: 'AAPL, Apple'})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: 'CROX, Crocs'})).toBeDisabled();
});

test.each([
  [422, 'no_symbols', /^We found no stock symbols/],
  [413, 'request_entity_too_large', /^That’s larger than 1 MB/],
])('a refusal with status %i names its cause', async (status, code, text) => {
  const device = await pasteSymbols();
  device.api.on('POST /favorites/import', () =>
    buildErrorResponse(status, code),
  );

  await tap('Review symbols');

  expect(screen.getByText(text)).toBeVisible();
});

test('going back from the review keeps the pasted text', async () => {
  await pasteSymbols();
  await tap('Review symbols');

  await tap('Back');

  expect(screen.getByDisplayValue('aapl crox')).toBeVisible();
});

test('leaving discards pasted text only after a confirmation', async () => {
  await pasteSymbols();

  await tap('Back');
  await tap('Discard');

  expect(listRowSymbols()).toEqual(['MSFT']);
});
