import {readFile} from 'node:fs/promises';
import {
  BROKER_FILE,
  chooseFile,
  expectFavorites,
  importSymbols,
} from '../support/favorites';
import type {Phone} from '../support/Phone';
import {createEmail, signInFromMore} from '../support/signIn';
import {expect, test} from '../support/test';

async function removeFavorite(phone: Phone, symbol: string): Promise<void> {
  await phone.tap('Manage favorites');
  await phone.tap(/^Remove companies/);
  await phone.tap(`Remove ${symbol} from favorites`);
  await phone.tap('Done');
}

test('acceptance check 1: Empty favourites', async ({phone}) => {
  await phone.openTab('Favorites');

  await expect(
    phone.getText('Star a company to follow it here.'),
  ).toBeVisible();
  await expectFavorites(phone, []);
});

test('a broker’s file is reviewed and imported', async ({phone}) => {
  await phone.openTab('Favorites');
  await phone.tap('Import a watchlist');

  await chooseFile(phone, BROKER_FILE);
  await expect(phone.getText('Line 5 · Cash or money market')).toBeVisible();
  await phone.page.getByRole('checkbox', {name: /^CROX, /}).click();
  await phone.tap('Add 2 companies');

  await expectFavorites(phone, ['AAPL', 'BRK.B']);
});

test('report dates are exported as a calendar file', async ({phone}) => {
  await importSymbols(phone, 'crox, nvda');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Manage favorites');
  await phone.tap(/^Add to my calendar/);

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^BEGIN:VCALENDAR[^]*SUMMARY:.*NVDA/);
});

test('a company starred offline is listed after a restart', async ({phone}) => {
  await importSymbols(phone, 'AAPL');
  await phone.tap('Add a company');
  await expect(phone.getButton('Add NVDA to favorites')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.tap('Add NVDA to favorites');
  await phone.launch();
  await phone.openTab('Favorites');

  await expectFavorites(phone, ['AAPL', 'NVDA']);
});

test('two devices, one of them offline, lose no edit', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await importSymbols(phone, 'AAPL MSFT CROX');
  for (const device of [phone, secondPhone]) {
    await signInFromMore(device, email);
    await device.openTab('Favorites');
    await expectFavorites(device, ['AAPL', 'CROX', 'MSFT']);
    await device.tap('Add a company');
    await expect(device.getButton('Add NVDA to favorites')).toBeVisible();
  }

  await secondPhone.setNetwork('offline');
  await secondPhone.tap('Add NVDA to favorites');
  await secondPhone.tap('Back');
  await removeFavorite(secondPhone, 'MSFT');
  await phone.tap('Add AMZN to favorites');
  await phone.tap('Back');
  await removeFavorite(phone, 'CROX');
  await expectFavorites(secondPhone, ['AAPL', 'CROX', 'NVDA']);
  await secondPhone.setNetwork('online');

  await expectFavorites(phone, ['AAPL', 'AMZN', 'NVDA']);
  await expectFavorites(secondPhone, ['AAPL', 'AMZN', 'NVDA']);
});
