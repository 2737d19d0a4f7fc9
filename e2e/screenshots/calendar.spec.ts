import {expect, test} from '../support/test';

test('upcoming', async ({phone}) => {
  await phone.capture('calendar-upcoming');
  await phone.choose(/^Thursday, Jan 28/);
  await phone.capture('calendar-tomorrow');
  await phone.scrollBy(1400);
  await phone.capture('calendar-scrolled-down');
  await phone.scrollBy(-200);
  await phone.capture('calendar-scrolled-up');
});

test('month picker and a closed day', async ({phone}) => {
  await phone.tap(/Pick a date$/);
  await phone.tap('Following month');
  await phone.capture('calendar-month-picker');
  await phone.choose(/^Monday, Feb 15/);
  await phone.capture('calendar-closed-day');
});

test('past', async ({phone}) => {
  await phone.choose('Past');
  await phone.capture('calendar-past');
  await phone.setNetwork('offline');
  await phone.capture('calendar-past-offline');
  await phone.choose('1Y');
  await phone.capture('calendar-offline-without-cache');
});

test('search', async ({phone}) => {
  await phone.search('micro');
  await expect(phone.getButton(/^MSFT, /)).toBeVisible();
  await phone.capture('calendar-search');
  await phone.search('zzzz');
  await expect(phone.getText(/^No results/)).toBeVisible();
  await phone.capture('calendar-search-no-results');
});

test('loading', async ({phone}) => {
  await phone.setNetwork('slow');
  await phone.choose('Past');
  await phone.capture('calendar-loading', {isLoading: true});
});

test('failing server', async ({phone}) => {
  await expect(phone.getText('Before open').first()).toBeVisible();
  await phone.setNetwork('failing');
  await phone.launch();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.capture('calendar-retry-toast');
  await phone.choose('Past');
  await phone.capture('calendar-error');
});

test('recovery from a crash', async ({phone}) => {
  await expect(phone.getButton(/^CAT, /)).toBeVisible();
  await phone.setNetwork('offline');
  await phone.page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      localStorage[key] = value.replace(
        /"epsActual":([\d.]+)/g,
        '"epsActual":"$1"',
      );
    }
  });
  await phone.page.reload();
  await expect(phone.getButton('Start again')).toBeVisible();
  await phone.capture('recovery');
  // React logs the error that the boundary caught.
  phone.problems.length = 0;
});
