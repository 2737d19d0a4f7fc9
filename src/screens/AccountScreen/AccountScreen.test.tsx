import {Linking} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {openTab, tap} from '@test/actions';
import {buildUser} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {serveFavorites} from '@test/serveFavorites';
import {advanceTime, TestDevice} from '@test/TestDevice';

async function openAccount(user = buildUser()) {
  const device = new TestDevice();
  serveFavorites(device.api, ['CROX']);
  device.api.on('GET /votes/record', {
    openCount: 1,
    accuracyPercent: null,
    crowdAccuracyPercent: null,
  });
  await device.signIn(user);
  await device.launch();
  await openTab('More');
  await tap('Account');
  return device;
}

async function signOut() {
  await tap(/^Sign out, /);
  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime();
}

test('signing out revokes the token', async () => {
  const device = await openAccount();
  const {token} = device;

  await signOut();

  expect(device.token).toBeNull();
  expect(device.api.listRequests('POST /auth/sign-out')).toMatchObject([
    {authorization: `Bearer ${token}`},
  ]);
});

test('signing out leaves no account data in storage', async () => {
  const user = buildUser();
  const device = await openAccount(user);
  const readStorage = () => [...device.services.storage.entries].join();
  expect(readStorage()).toMatch('openCount');

  await signOut();

  expect(readStorage()).not.toMatch(new RegExp(`openCount|CROX|${user.email}`));
});

test('a failed deletion is shown and keeps the session', async () => {
  const device = await openAccount();
  device.api.on('DELETE /account', () => buildErrorResponse(500));

  await tap(/^Delete account/);
  await tap('Delete forever');

  expect(screen.getByText('Something went wrong on our side.')).toBeVisible();
  expect(device.token).not.toBeNull();
});

test('a subscriber is sent to the store to stop the billing', async () => {
  const device = await openAccount(buildUser({premium: true}));

  await tap(/^Delete account/);
  await tap('Manage subscription');

  expect(screen.getByText(/^Deleting doesn’t cancel Premium/)).toBeVisible();
  expect(Linking.openURL).toHaveBeenCalledWith(
    device.services.billing.manageUrl,
  );
});
