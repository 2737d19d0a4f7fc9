import {BROKER_FILE, chooseFile, importSymbols} from '../support/favorites';
import {expect, test} from '../support/test';

test('empty list and adding', async ({phone}) => {
  await phone.openTab('Favorites');
  await phone.capture('favorites-empty');
  await phone.tap('Find a company');
  await phone.tap('Add NVDA to favorites');
  await phone.capture('favorites-add');
});

test('list', async ({phone}) => {
  await importSymbols(phone, 'AAPL MSFT CROX NVDA MOG.A DECK COST CAT');
  await expect(phone.page.getByRole('alert')).toBeHidden();
  await phone.capture('favorites');
  await phone.setNetwork('offline');
  await phone.tap('Manage favorites');
  await phone.tap(/^Add to my calendar/);
  await phone.capture('favorites-manage-offline');
  await phone.tap(/^Remove companies/);
  await phone.tap(/^Remove .* from favorites/);
  await phone.capture('favorites-removing-offline');
});

test('import', async ({phone}) => {
  await phone.openTab('Favorites');
  await phone.tap('Import a watchlist');
  await phone.capture('import');
  await chooseFile(phone, '%PDF-1.7');
  await phone.getText(/^We can’t read/).scrollIntoViewIfNeeded();
  await phone.capture('import-unreadable');
  await chooseFile(phone, BROKER_FILE);
  await expect(phone.getText('Review your import')).toBeVisible();
  await phone.capture('import-review');
});

test('leaving a typed import', async ({phone}) => {
  await phone.openTab('Favorites');
  await phone.tap('Import a watchlist');
  await phone.page.getByLabel('Paste symbols').fill('AAPL, MSFT');
  await phone.tap('Back');
  await phone.capture('import-discard');
});
