import type {AddressInfo} from 'node:net';
import {startApiStandIn} from '../../dev/apiStandIn/server';
import {getLoopbackUrl} from '../../dev/ports';
import {requestCode} from '../support/signIn';
import {test as baseTest, expect} from '../support/test';

const test = baseTest.extend<{
  standIn: {
    setFault(query: string): Promise<unknown>;
    relaunch(): Promise<void>;
  };
}>({
  /** Moves the phone to a stand-in of its own and lets it cache the calendar. */
  async standIn({phone}, provide) {
    const server = await startApiStandIn(0);
    const {port} = server.address() as AddressInfo;
    const relaunch = () => phone.launch(`?apiPort=${port}`);
    await relaunch();
    await expect(phone.getButton(/^CROX, /)).toBeVisible();
    await provide({
      relaunch,
      setFault: query =>
        fetch(`${getLoopbackUrl(port)}/fault?${query}`, {method: 'PUT'}),
    });
    server.close().closeAllConnections();
  },
});

for (const [fault, reason] of [
  ['status=429', /Too many requests/],
  ['status=502', /Something went wrong/],
  ['delayMs=25000', /taking too long/],
] as const) {
  test(`${fault} keeps the cached list and shows the retry toast`, async ({
    phone,
    standIn,
  }) => {
    await standIn.setFault(fault);

    await standIn.relaunch();

    await expect(phone.page.getByRole('alert')).toHaveText(reason, {
      timeout: 30_000,
    });
    await expect(phone.getButton(/^CROX, /)).toBeVisible();
  });
}

test.describe('a vote', () => {
  test.beforeEach(async ({phone, standIn: _}) => {
    await phone.openTab('More');
    await phone.tap('Sign in to start');
    await requestCode(phone, 'ana@example.com');
    await phone.page.getByLabel('6-digit code').fill('123456');
    await expect(phone.getText('Signed in as ana@example.com')).toBeVisible();
    await phone.openLink('quarterbell://company/CROX');
    await expect(phone.getText('68% Beat')).toBeVisible();
  });

  test('answered with 401 signs the user out', async ({phone, standIn}) => {
    await standIn.setFault('status=401&code=unauthorized&path=/votes');

    await phone.tap('Miss');

    await expect(phone.page.getByRole('alert')).toHaveText(
      /You were signed out/,
    );
  });

  test('answered with 409 says that voting has closed', async ({
    phone,
    standIn,
  }) => {
    await standIn.setFault('status=409&code=voting_closed&path=/votes');

    await phone.tap('Miss');

    await expect(
      phone.getText('Voting closed before your vote arrived.'),
    ).toBeVisible();
  });
});
