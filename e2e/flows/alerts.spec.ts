import type {CompanyDetail} from '../../src/api/schema';
import {callApi} from '../support/api';
import type {Phone} from '../support/Phone';
import {createEmail, signIn} from '../support/signIn';
import {expect, test} from '../support/test';

async function getReportDate(symbol: string): Promise<string | undefined> {
  const company = await callApi<CompanyDetail>(`GET /companies/${symbol}`);
  return company.nextReport?.date;
}

/** The pending notifications' times on the phone's clock, as "YYYY-MM-DD HH:mm:ss". */
function listFireTimes(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(async () => {
    const alerts = await window.devTools.services.notifier.listPending();
    return alerts.map(({fireAt}) => new Date(fireAt).toLocaleString('sv-SE'));
  });
}

async function setAlertAsGuest(
  phone: Phone,
  symbol: string,
  email = createEmail(),
) {
  await phone.openLink(`quarterbell://company/${symbol}`);
  await phone.tap(`Turn on the alert for ${symbol}`);
  await signIn(phone, email);
}

test.use({timezoneId: 'America/Los_Angeles'});

test('a guest who taps the bell signs in and gets the alert', async ({
  phone,
}) => {
  await setAlertAsGuest(phone, 'AMD');

  await expect
    .poll(() => listFireTimes(phone))
    .toEqual([`${await getReportDate('AMD')} 08:00:00`]);
});

test('the alert follows a date that the provider moves', async ({phone}) => {
  const firstDate = await getReportDate('SMCI');
  await setAlertAsGuest(phone, 'SMCI');
  await expect.poll(() => listFireTimes(phone)).toHaveLength(1);

  await callApi('POST /dev/move-date', {symbol: 'SMCI', dayCount: 1});

  const movedDate = await getReportDate('SMCI');
  expect(movedDate).not.toBe(firstDate);
  await expect
    .poll(() => listFireTimes(phone))
    .toEqual([`${movedDate} 08:00:00`]);
});

test('a bell reaches the second phone of the account', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await setAlertAsGuest(secondPhone, 'AMD', email);
  await secondPhone.openLink('quarterbell://company/DIS');

  await setAlertAsGuest(phone, 'DIS', email);

  await expect(
    secondPhone.getButton('Turn off the alert for DIS'),
  ).toBeVisible();
});
