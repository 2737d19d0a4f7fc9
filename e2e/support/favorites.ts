import {expect} from '@playwright/test';
import type {Phone} from './Phone';

/** Pastes `text` on the open Import screen and waits for the review. */
async function reviewSymbols(phone: Phone, text: string): Promise<void> {
  await phone.page.getByLabel('Paste symbols').fill(text);
  await phone.tap('Review symbols');
  await expect(phone.getText('Review your import')).toBeVisible();
}

/** Fills an empty Favorites tab and leaves it open. */
export async function importSymbols(phone: Phone, text: string): Promise<void> {
  await phone.openTab('Favorites');
  await phone.tap('Import a watchlist');
  await reviewSymbols(phone, text);
  await phone.tap(/^Add \d+ compan/);
}

/** Picks a file on the open Import screen. */
export async function chooseFile(phone: Phone, text: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const file = {
    name: 'positions.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

export async function expectFavorites(
  phone: Phone,
  symbols: string[],
): Promise<void> {
  const rows = phone.getButton(/^[A-Z][A-Z.]*, /);
  await expect
    .poll(async () => {
      const labels = await rows.evaluateAll(elements =>
        elements.map(element => element.getAttribute('aria-label') ?? ''),
      );
      return labels.map(label => label.split(',')[0]).sort();
    })
    .toEqual(symbols);
}

export const BROKER_FILE = [
  'Account Name,Symbol,Description,Quantity',
  'Individual,AAPL,APPLE INC,10',
  'Individual,BRK/B,BERKSHIRE HATHAWAY CL B,4',
  'Individual,CROX,CROCS INC,25',
  'Individual,SPAXX**,HELD IN MONEY MARKET,',
  'Individual,-AAPL270219C200,AAPL FEB 19 2027 $200 CALL,1',
  'Individual,AIR.PA,AIRBUS SE,8',
].join('\r\n');
