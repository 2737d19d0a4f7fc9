import type {Phone} from '../support/Phone';
import {openPremium, SUBSCRIBE} from '../support/premium';
import {createEmail, signIn} from '../support/signIn';
import {expect, test} from '../support/test';

async function subscribeFromAnAd(phone: Phone) {
  await phone.openLink('quarterbell://company/AAPL');
  await phone.tap('Remove ads');
  await phone.tap(SUBSCRIBE);
  await signIn(phone, createEmail());
  await expect(phone.getText('You’re Premium')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getText('Apple Inc.').first()).toBeVisible();
}

test('acceptance check 9: Premium removes ads', async ({phone}) => {
  await subscribeFromAnAd(phone);

  await expect(phone.getButton('Remove ads')).toHaveCount(0);
});

test('acceptance check 9: Restore on a new device', async ({
  phone,
  secondPhone,
}) => {
  await subscribeFromAnAd(phone);
  const storeAccount = await phone.page.evaluate(() =>
    window.devTools.fakeStore.store.getState(),
  );
  await secondPhone.page.evaluate(
    state => window.devTools.fakeStore.store.setState(state),
    storeAccount,
  );
  await openPremium(secondPhone);

  await secondPhone.tap('Restore purchase');
  await signIn(secondPhone, createEmail());

  await expect(secondPhone.getText('You’re Premium')).toBeVisible();
});

test('ads return when the subscription expires', async ({phone}) => {
  await subscribeFromAnAd(phone);

  await phone.page.evaluate(() => window.devTools.fakeStore.expire());

  await expect(phone.getButton('Remove ads')).toHaveCount(1);
});
