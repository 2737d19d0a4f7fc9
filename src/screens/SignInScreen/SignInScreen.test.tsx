import {fireEvent, screen} from '@testing-library/react-native';
import {openTab, tap} from '@test/actions';
import {buildUser} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {advanceTime, TestDevice} from '@test/TestDevice';

const SIGN_IN = {token: 'new-token', user: buildUser()};

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function requestCode(reply = () => new Response(null, {status: 204})) {
  const device = new TestDevice();
  device.api.on('POST /auth/code', reply);
  device.api.on('POST /auth/verify', SIGN_IN);
  await device.launch();
  await openTab('More');
  await tap('Sign in to start');
  await enterText('Email address', ' ana@example.com ');
  await tap('Email me a code');
  return device;
}

test('a pasted code with other characters signs in', async () => {
  const device = await requestCode();

  await enterText('6-digit code', 'Code: 481 234');

  expect(device.api.listRequests('POST /auth/verify')[0].body).toEqual({
    email: 'ana@example.com',
    code: '481234',
  });
  expect(device.token).toBe('new-token');
});

test.each([
  [422, 'invalid_request', /^Enter a full email address/],
  [429, 'rate_limited', /^Too many requests/],
  [503, 'mail_failed', /^We couldn’t send the email/],
])(
  'status %i is explained and keeps the address',
  async (status, code, text) => {
    await requestCode(() => buildErrorResponse(status, code));

    expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByDisplayValue(/ana@example.com/)).toBeVisible();
  },
);

test.each([
  ['wrong_code', /^That code isn’t right/],
  ['expired_code', /^That code no longer works/],
])('%s is explained and clears the field', async (code, text) => {
  const device = await requestCode();
  device.api.on('POST /auth/verify', () => buildErrorResponse(400, code));

  await enterText('6-digit code', '000000');

  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that did not reach the server can be retried', async () => {
  const device = await requestCode();
  device.api.isReachable = false;
  await enterText('6-digit code', '481234');
  device.api.isReachable = true;

  await tap('Retry');

  expect(device.token).toBe('new-token');
});

test('a new code can be requested after 30 seconds', async () => {
  const device = await requestCode();
  await advanceTime(6000);
  expect(screen.getByText('Send a new code in 0:24')).toBeVisible();

  await advanceTime(24_000);
  await tap('Send a new code');

  expect(device.api.listRequests('POST /auth/code')).toHaveLength(2);
});
