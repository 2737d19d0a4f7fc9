import {Linking} from 'react-native';
import {screen} from '@testing-library/react-native';
import {choose, openTab, tap} from '@test/actions';
import {buildUser} from '@test/factories';
import {TestDevice} from '@test/TestDevice';

const CONSENT = {canRequestAds: true, hasPrivacyOptions: true};

async function openMore(device = new TestDevice()) {
  await device.launch();
  await openTab('More');
  return device;
}

test('the support email names the version', async () => {
  await openMore();

  await tap(/^Contact support/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:support@quarterbell.example?subject=Quarterbell%201.0.0%20support',
  );
});

test('says so when no app opens a link', async () => {
  await openMore();
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await tap(/^Contact support/);

  expect(
    screen.getByText('No app on this phone can open that link.'),
  ).toBeVisible();
});

test('offers ad privacy choices where the region requires them', async () => {
  const device = new TestDevice();
  device.services.ads.initialize = async () => CONSENT;
  device.services.ads.showPrivacyOptions = jest.fn(async () => CONSENT);
  await openMore(device);

  await tap('Ad privacy choices');

  expect(device.services.ads.showPrivacyOptions).toHaveBeenCalledTimes(1);
});

test('never starts the consent flow for a subscriber', async () => {
  const device = new TestDevice();
  device.services.ads.initialize = jest.fn(async () => CONSENT);
  await device.signIn(
    buildUser({premium: true, premiumExpiresAt: '2027-02-27T15:00:00Z'}),
  );

  await openMore(device);

  expect(screen.getByRole('button', {name: 'Premium, Active'})).toBeVisible();
  expect(device.services.ads.initialize).not.toHaveBeenCalled();
});

test('the theme applies and is remembered after a restart', async () => {
  const device = await openMore();
  await tap('Appearance, System');
  await choose('Dark');

  await openMore(device);

  expect(screen.getByText('Appearance')).toHaveStyle({color: '#F2F2FA'});
});

test('the largest text size doubles the text', async () => {
  await openMore();
  await tap('Appearance, System');

  await choose('Largest');

  expect(screen.getByText('Largest')).toHaveStyle({fontSize: 30});
});
