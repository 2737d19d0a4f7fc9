import {expectFavorites, importSymbols} from '../support/favorites';
import {createEmail, signInFromMore} from '../support/signIn';
import {expect, test} from '../support/test';

test('favorites leave at sign-out and return at sign-in', async ({phone}) => {
  const email = createEmail();
  await importSymbols(phone, 'AAPL');
  await signInFromMore(phone, email);

  await phone.tap('Account');
  await phone.tap(/^Sign out, /);
  await phone.tap('Sign out');
  await phone.tap('Back');
  await phone.openTab('Favorites');
  await expect(phone.getText('No companies yet')).toBeVisible();

  await signInFromMore(phone, email);
  await phone.openTab('Favorites');
  await expectFavorites(phone, ['AAPL']);
});

test('deleting the account signs the other device out', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await signInFromMore(secondPhone, email);
  await signInFromMore(phone, email);

  await phone.tap('Account');
  await phone.tap(/^Delete account/);
  await phone.tap('Delete forever');

  await expect(phone.getText('Your account was deleted.')).toBeVisible();
  await expect(secondPhone.getButton('Sign in to start')).toBeVisible();
});
