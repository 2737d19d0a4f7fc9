import {AppState, Platform} from 'react-native';
import {createBilling} from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.quarterbell',
}));
jest.mock('./specs/NativeBilling', () => ({
  getOffer: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  finish: jest.fn(),
  observePurchases: jest.fn(),
  onPurchase: jest.fn(),
}));

function emitUnfinishedPurchase(proof: string) {
  NativeBilling.observePurchases.mockImplementation(async () =>
    NativeBilling.onPurchase.mock.lastCall[0](proof),
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  ['android', 'google'],
  ['ios', 'apple'],
])('a purchase on %s carries a proof for %s', async (platform, store) => {
  jest.replaceProperty(Platform, 'OS', platform);
  NativeBilling.purchase.mockResolvedValue({
    status: 'purchased',
    proof: 'signed',
  });
  expect(await createBilling().purchase('account-id')).toEqual({
    status: 'purchased',
    purchase: {store, proof: 'signed'},
  });
  expect(NativeBilling.purchase).toHaveBeenLastCalledWith(
    'premium_monthly',
    'account-id',
  );
});

test.each(['pending', 'cancelled'])(
  'a %s purchase has no proof',
  async status => {
    NativeBilling.purchase.mockResolvedValue({status});
    expect(await createBilling().purchase('account-id')).toEqual({status});
  },
);

test('a missing offer is null', async () => {
  NativeBilling.getOffer.mockResolvedValue(undefined);
  expect(await createBilling().getOffer()).toBeNull();
});

test('a restored purchase can be finished', async () => {
  NativeBilling.restore.mockResolvedValue(['token']);
  const billing = createBilling();
  const [purchase] = await billing.restore();
  await billing.finish(purchase);
  expect(NativeBilling.finish).toHaveBeenCalledWith('token');
});

test('delivers an unfinished purchase at start', () => {
  emitUnfinishedPurchase('token');
  const listener = jest.fn();
  createBilling().onEntitlementChange(listener);
  expect(listener.mock.calls).toEqual([[{store: 'google', proof: 'token'}]]);
});

test('asks an unreachable store again on the next foreground', () => {
  NativeBilling.observePurchases.mockRejectedValue(new Error('responseCode 2'));
  const listener = jest.fn();
  createBilling().onEntitlementChange(listener);
  emitUnfinishedPurchase('token');
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(listener.mock.calls).toEqual([[{store: 'google', proof: 'token'}]]);
});
