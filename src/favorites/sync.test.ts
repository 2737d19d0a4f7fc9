import {buildUser} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {serveFavorites} from '@test/serveFavorites';
import {advanceTime, TestDevice} from '@test/TestDevice';
import {signOut} from '../account/signOut';
import {addFavorites, removeFavorite} from './edits';
import {listFavoriteSymbols} from './store';
import {syncFavorites} from './sync';

const USER = buildUser();

function listSymbols({runtime}: TestDevice): string[] {
  const userId = runtime.session.store.getState().user?.id;
  return listFavoriteSymbols(runtime.favorites.getState(), userId);
}

function createDevice(accountSymbols: string[] = []) {
  const device = new TestDevice();
  const account = serveFavorites(device.api, accountSymbols);
  return {device, account, runtime: device.runtime};
}

test('signing in adds the guest’s favorites to the account', async () => {
  const {device, account, runtime} = createDevice(['AAPL']);
  addFavorites(runtime, ['CROX']);

  await device.signIn();
  await syncFavorites(runtime);

  expect(account.symbols).toEqual(['AAPL', 'CROX']);
  expect(runtime.favorites.getState().editsByOwner).toEqual({});
});

test('a guest’s removal does not remove the account’s favorite', async () => {
  const {device, runtime} = createDevice(['AAPL']);
  addFavorites(runtime, ['AAPL']);
  removeFavorite(runtime, 'AAPL');

  await device.signIn();
  await syncFavorites(runtime);

  expect(listSymbols(device)).toEqual(['AAPL']);
});

test('the 201st favorite is refused on the device', () => {
  const {device, runtime} = createDevice();
  addFavorites(
    runtime,
    Array.from({length: 199}, (_, index) => `S${index}`),
  );

  expect(addFavorites(runtime, ['S0', 'AAPL', 'CROX'])).toEqual(['CROX']);
  expect(listSymbols(device)).toHaveLength(200);
});

test('an edit made during a request survives its reply', async () => {
  const {device, account, runtime} = createDevice();
  await device.signIn();
  device.api.on('PUT /favorites', () => {
    serveFavorites(device.api, ['CROX']);
    removeFavorite(runtime, 'CROX');
    return {items: [{symbol: 'CROX'}], rejected: []};
  });

  addFavorites(runtime, ['CROX']);
  await advanceTime();

  expect(device.api.listRequests('PUT /favorites').at(-1).body).toEqual({
    additions: [],
    removals: ['CROX'],
  });
  expect(listSymbols(device)).toEqual(account.symbols);
});

test('a reply that arrives after the session ended is discarded', async () => {
  const {device, runtime} = createDevice();
  await device.signIn();
  device.api.on('GET /favorites', async () => {
    await runtime.session.end();
    return {items: [{symbol: 'AAPL'}], rejected: []};
  });

  await syncFavorites(runtime);

  expect(runtime.favorites.getState().confirmedSymbols).toEqual([]);
});

describe('after a 401', () => {
  async function expireDuringEdit() {
    const {device, runtime} = createDevice();
    await device.signIn(USER);
    device.api.on('PUT /favorites', () => buildErrorResponse(401));
    addFavorites(runtime, ['CROX']);
    await advanceTime();
    return {device, runtime, account: serveFavorites(device.api)};
  }

  test('unsent edits are sent when the same account signs in', async () => {
    const {device, runtime, account} = await expireDuringEdit();

    await device.signIn(USER);
    await syncFavorites(runtime);

    expect(account.symbols).toEqual(['CROX']);
  });

  test('another account never receives the unsent edits', async () => {
    const {device, runtime} = await expireDuringEdit();

    await device.signIn(buildUser({id: 'another-user'}));
    await syncFavorites(runtime);

    expect(listSymbols(device)).toEqual([]);
  });
});

describe('an explicit sign-out', () => {
  async function editOffline() {
    const {device, runtime, account} = createDevice();
    await device.signIn(USER);
    device.api.isReachable = false;
    addFavorites(runtime, ['CROX']);
    await advanceTime();
    return {device, runtime, account};
  }

  test('sends unsent edits first', async () => {
    const {device, runtime, account} = await editOffline();
    device.api.isReachable = true;

    await signOut(runtime, USER.id);

    expect(account.symbols).toEqual(['CROX']);
  });

  test('drops the edits that it cannot send', async () => {
    const {runtime} = await editOffline();

    await signOut(runtime, USER.id);

    expect(runtime.favorites.getState().editsByOwner).toEqual({});
  });
});
