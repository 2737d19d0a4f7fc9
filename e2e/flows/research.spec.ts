import {expect, test} from '../support/test';

test('dragging across the price chart shows past closes', async ({phone}) => {
  await phone.openCompany('CROX');
  const chart = phone.page.getByRole('img', {name: /^Price chart/});
  await chart.hover();
  await phone.page.mouse.down();

  await chart.hover({position: {x: 100, y: 62}});
  await chart.hover({position: {x: 2, y: 62}});
  await expect(phone.getText(/^(Jan|Feb) \d+, 2026$/)).toBeVisible();

  await phone.page.mouse.up();
  await expect(phone.getText(/^(Jan|Feb) \d+, 2026$/)).toHaveCount(0);
});

test('a filing opens in the app', async ({phone}) => {
  await phone.openCompany('CROX');
  await phone.choose('Filings');
  await phone.choose('10-Q');

  await phone.tap(/^10-Q · /);

  await expect(phone.page.frameLocator('iframe').locator('body')).toContainText(
    'Crocs',
  );
});

test('the screener can be sorted from far down the list', async ({phone}) => {
  await phone.openTab('Screener');
  const firstRow = phone.getButton(/, price /).first();
  await expect(firstRow).toBeVisible();
  await phone.scrollBy(5000);
  await expect(phone.page.getByRole('searchbox')).not.toBeInViewport();
  await expect(phone.getButton('Sort by symbol')).toBeInViewport();

  await phone.tap('Sort by symbol');

  await expect(phone.getButton(/^A, .*, price /)).toBeInViewport();
});

test('a rating change leads to its company', async ({phone}) => {
  await phone.openTab('Ratings');
  await phone.choose('Downgrades');

  await phone.tap(/, Downgrade, from /);

  await expect(phone.getButton(/^Share /)).toBeVisible();
});
