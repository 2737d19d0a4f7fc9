import {openPremium, setPurchaseOutcome, SUBSCRIBE} from '../support/premium';
import {createEmail, signIn} from '../support/signIn';
import {expect, test} from '../support/test';

test('offer and purchase states', async ({phone}) => {
  await openPremium(phone);
  await phone.capture('premium-offer');
  await phone.tap('Restore purchase');
  await signIn(phone, createEmail());
  await expect(phone.getText(/no active subscription/)).toBeVisible();
  await phone.capture('premium-nothing-to-restore');
  for (const outcome of ['cancel', 'refuse', 'defer'] as const) {
    await setPurchaseOutcome(phone, outcome);
    await phone.tap(SUBSCRIBE);
    await phone.capture(`premium-${outcome}`);
  }
  await phone.page.evaluate(() => window.devTools.fakeStore.grant());
  await expect(phone.getText('You’re Premium')).toBeVisible();
  await phone.capture('premium-active');
  await phone.tap('Back');
  await phone.tap('Account');
  await phone.tap(/^Delete account/);
  await phone.capture('account-delete-subscriber');
});

test('unavailable offer', async ({phone}) => {
  await setPurchaseOutcome(phone, 'unavailable');
  await openPremium(phone);
  await phone.capture('premium-unavailable');
});

test('ad in a list', async ({phone}) => {
  await expect(phone.getButton(/^CAT, /)).toBeVisible();
  await phone.scrollBy(1100);
  await phone.capture('calendar-ad');
});
