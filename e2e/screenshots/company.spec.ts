import {expect, test} from '../support/test';

test('company and its tabs', async ({phone}) => {
  await phone.openCompany('CROX');
  const chart = phone.page.getByRole('img', {name: /^Price chart/});
  await expect(chart).toBeVisible();
  await phone.capture('company');
  await chart.hover();
  await phone.page.mouse.down();
  await phone.capture('company-scrubbing');
  await phone.page.mouse.up();
  await phone.scrollBy(340);
  await phone.capture('company-next-report');
  await phone.choose('Earnings');
  await phone.capture('company-earnings');
  await phone.choose('Revenue');
  await phone.capture('company-revenue');
  await phone.scrollBy(3000);
  await phone.capture('company-earnings-end');
  for (const tab of ['Filings', 'Ratings', 'Transcripts']) {
    await phone.choose(tab);
    await phone.capture(`company-${tab.toLowerCase()}`);
  }
  await phone.search('zzzz');
  await phone.capture('company-search-no-results');
});

test('just reported', async ({phone}) => {
  await phone.choose('Past');
  await phone.tap(/, Beat \d/);
  await expect(phone.getText(/^Just reported/)).toBeVisible();
  await phone.capture('company-just-reported');
});

test('filing viewer', async ({phone}) => {
  await phone.openCompany('CROX');
  await phone.choose('Filings');
  await phone.tap(/^10-K · /);
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  await phone.capture('filing');
  await phone.tap('Back');
  await phone.page.route('**/documents/**', route => route.abort());
  await phone.tap(/^10-K · /);
  await expect(phone.getText('This filing didn’t open')).toBeVisible();
  await phone.capture('filing-error');
});

test('loading and offline', async ({phone}) => {
  await phone.search('CROX');
  await expect(phone.getButton(/^CROX, /)).toBeVisible();
  await phone.setNetwork('slow');
  await phone.tap(/^CROX, /);
  await phone.capture('company-loading', {isLoading: true});
  await phone.setNetwork('offline');
  await phone.capture('company-offline');
});

test('a long name and an unknown symbol', async ({phone}) => {
  await phone.openLink('quarterbell://company/brk-b');
  await expect(phone.getButton('Share BRK.B')).toBeVisible();
  await phone.capture('company-long-name');
  await phone.openLink('quarterbell://company/NOPE');
  await expect(phone.getText('We don’t cover NOPE')).toBeVisible();
  await phone.capture('company-unknown');
});

test('the highest price', async ({phone}) => {
  await phone.openTab('Screener');
  await phone.tap('Sort by price');
  await phone.capture('screener-highest-prices');
  await phone.tap(/, price \d,\d{3}, /);
  await expect(
    phone.page.getByRole('img', {name: /^Price chart/}),
  ).toBeVisible();
  await phone.capture('company-four-digit-price');
});
