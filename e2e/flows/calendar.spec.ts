import {expect, test} from '../support/test';

test('the calendar opens on today with the synced results', async ({phone}) => {
  await expect(
    phone.getButton(/^CAT, Caterpillar Inc., Before open, Beat/),
  ).toBeVisible();
});

test('a swipe pages the date strip to the following week', async ({phone}) => {
  await phone.page
    .getByRole('radio', {name: /^Thursday, Jan 28, \d+ reports/})
    .hover();

  await phone.page.mouse.wheel(340, 0);

  await expect(
    phone.page.getByRole('radio', {name: /^Monday, Feb 1,/}),
  ).toBeChecked();
});

test('the search field leaves on a downward scroll and returns on an upward one', async ({
  phone,
}) => {
  const searchField = phone.page.getByRole('searchbox');
  await expect(phone.getButton(/^CAT, /)).toBeVisible();
  await phone.scrollBy(1500);
  await expect(searchField).not.toBeInViewport();

  await phone.scrollBy(-200);

  await expect(searchField).toBeInViewport();
});

test('another spelling of a share class finds the company', async ({phone}) => {
  await phone.search('brk-b');

  await expect(phone.getButton(/^BRK\.B, Berkshire Hathaway/)).toBeVisible();
});
