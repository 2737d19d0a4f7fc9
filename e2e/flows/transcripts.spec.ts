import {expect, test} from '../support/test';
import {openLatestCall} from '../support/transcripts';

const SECTIONS = [
  'Headline',
  'Key financials',
  'Business highlights',
  'Risks',
  'Guidance',
];

test('acceptance check 8: Summary', async ({phone}) => {
  await openLatestCall(phone, 'KO');

  await phone.tap('Summarize');

  for (const name of SECTIONS) {
    await expect(phone.page.getByRole('heading', {name})).toBeVisible({
      timeout: 20_000,
    });
  }
});

test('acceptance check 8: a second tap needs no server', async ({phone}) => {
  await openLatestCall(phone, 'KO');
  await phone.tap('Summarize');
  await phone.tap('Hide summary');
  await phone.setNetwork('failing');

  await phone.tap('Summarize');

  await expect(phone.getText('Key financials')).toBeVisible();
});

test('acceptance check 10: Offline cache', async ({phone}) => {
  await expect(phone.getButton(/^CAT, /)).toBeVisible();
  await openLatestCall(phone, 'PEP');
  await phone.setNetwork('offline');

  await phone.launch();

  await expect(phone.getButton(/^CAT, /)).toBeVisible();
  await expect(phone.getText(/^Offline, showing data from 1\d:/)).toBeVisible();
  await openLatestCall(phone, 'PEP');
  await expect(phone.getButton('Summarize')).toBeDisabled();
});

test('a summary line scrolls to its highlighted passage on a small phone', async ({
  phone,
}) => {
  await phone.page.setViewportSize({width: 320, height: 640});
  await openLatestCall(phone, 'NVDA');
  await phone.tap('Summarize');

  await phone.page
    .getByRole('button', {name: /expect/})
    .last()
    .click();

  await expect(
    phone.page.getByTestId('focus-highlight').first(),
  ).toBeInViewport();
});

test('find reaches the last match of a 15,000-word call', async ({phone}) => {
  await openLatestCall(phone, 'NVDA');
  await phone.tap('Find in this call');
  await phone.search('question');

  await phone.tap('Previous match');

  await expect(phone.page.getByTestId('focus-highlight')).toBeInViewport();
});
