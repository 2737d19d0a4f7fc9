import {createEmail, signIn} from '../support/signIn';
import {test} from '../support/test';

test('settings', async ({phone}) => {
  await phone.openTab('More');
  await phone.tap(/^Notifications/);
  await phone.capture('notifications-guest');
  await phone.tap('Sign in');
  await signIn(phone, createEmail());
  await phone.capture('notifications-empty');
  for (const symbol of ['AMD', 'DIS', 'CAT']) {
    await phone.openLink(`quarterbell://company/${symbol}`);
    await phone.tap(`Turn on the alert for ${symbol}`);
  }
  await phone.capture('company-alert-on');
  await phone.tap('Back');
  await phone.capture('notifications');
});

test('denied permission', async ({phone}) => {
  await phone.page.evaluate(() => {
    window.devTools.services.notifier.promptAnswer = 'denied';
  });
  await phone.openLink('quarterbell://company/AMD');
  await phone.tap('Turn on the alert for AMD');
  await signIn(phone, createEmail());
  await phone.capture('company-alert-denied');
});

test('unknown link', async ({phone}) => {
  await phone.openLink('quarterbell://nowhere');
  await phone.capture('unknown-link');
});
