import {AppState} from 'react-native';
import {AdsConsent} from 'react-native-google-mobile-ads';
import {createAds} from './ads';

const mockStartSdk = jest.fn();
jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: () => ({initialize: mockStartSdk}),
  AdsConsent: {
    gatherConsent: jest.fn(),
    getConsentInfo: jest.fn(),
    showPrivacyOptionsForm: jest.fn(),
  },
  AdsConsentPrivacyOptionsRequirementStatus: {REQUIRED: 'REQUIRED'},
}));

const ads = createAds('unit-id');

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('does not start the SDK without consent', async () => {
  AdsConsent.gatherConsent.mockResolvedValue({
    canRequestAds: false,
    privacyOptionsRequirementStatus: 'REQUIRED',
  });
  expect(await ads.initialize()).toEqual({
    canRequestAds: false,
    hasPrivacyOptions: true,
  });
  expect(mockStartSdk).not.toHaveBeenCalled();
});

test('uses the previous consent when the update fails', async () => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error('offline'));
  AdsConsent.getConsentInfo.mockResolvedValue({canRequestAds: true});
  expect(await ads.initialize()).toEqual({
    canRequestAds: true,
    hasPrivacyOptions: false,
  });
});

test('starts the SDK when the privacy options give consent', async () => {
  AdsConsent.showPrivacyOptionsForm.mockResolvedValue({canRequestAds: true});
  await ads.showPrivacyOptions();
  expect(mockStartSdk).toHaveBeenCalled();
});

test('a background launch defers the consent flow to the foreground', async () => {
  AppState.currentState = 'background';
  AdsConsent.gatherConsent.mockResolvedValue({canRequestAds: true});
  const initialization = ads.initialize();
  await jest.advanceTimersByTimeAsync(1000);
  expect(AdsConsent.gatherConsent).not.toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]('active');
  await initialization;
  expect(mockStartSdk).toHaveBeenCalled();
});
