import {expect, test} from '../support/test';

test('ratings', async ({phone}) => {
  await phone.openTab('Ratings');
  await phone.capture('ratings');
  await phone.choose('Favorites');
  await phone.capture('ratings-no-favorites');
  await phone.choose('All companies');
  await phone.setNetwork('offline');
  await phone.capture('ratings-offline');
  await phone.choose('Upgrades');
  await phone.capture('ratings-offline-without-cache');
});

test('screener', async ({phone}) => {
  await phone.openTab('Screener');
  await phone.capture('screener');
  await phone.tap('Sort by day change');
  await phone.scrollBy(600);
  await phone.capture('screener-sorted-and-scrolled');
  await phone.scrollBy(-600);
  await phone.choose(/^Oversold/);
  await phone.capture('screener-oversold');
  await phone.search('zzzz');
  await phone.capture('screener-no-results');
});

test('screener with a failing server', async ({phone}) => {
  await phone.setNetwork('failing');
  await phone.openTab('Screener');
  await expect(phone.getButton('Retry').first()).toBeVisible();
  await phone.capture('screener-error');
});

test('more, holidays and appearance', async ({phone}) => {
  await phone.openTab('More');
  await phone.capture('more');
  await phone.tap(/^Market Holidays/);
  await phone.capture('holidays');
  await phone.scrollBy(760);
  await phone.capture('holidays-scrolled');
  await phone.tap('Back');
  await phone.tap(/^Appearance/);
  await phone.capture('appearance');
  await phone.tap('Back');
  await phone.scrollBy(3000);
  await phone.capture('more-about');
});

test('glossary', async ({phone}) => {
  await phone.openTab('More');
  await phone.tap(/^Glossary/);
  await phone.capture('glossary');
  await phone.search('margin');
  await phone.capture('glossary-search');
  await phone.search('');
  await phone.tap(/^Airlines, /);
  await phone.capture('glossary-industry');
  await phone.tap(/, RASM$/);
  await phone.capture('glossary-term');
});
