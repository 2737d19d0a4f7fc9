import {useRef} from 'react';
import {AppState, Platform} from 'react-native';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  useForeground,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type {AdConsent, Ads, BannerProps} from '@services/Ads';

/** iOS mounts the app for a background fetch too, when no consent form can be presented. */
async function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return;
  }
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function applyConsent(info: AdsConsentInfo): Promise<AdConsent> {
  if (info.canRequestAds) {
    await mobileAds().initialize();
  }
  return {
    canRequestAds: info.canRequestAds,
    hasPrivacyOptions:
      info.privacyOptionsRequirementStatus ===
      AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

export function createAds(unitId: string): Ads {
  function Banner({width, maxHeight, onLoad, onError}: BannerProps) {
    const bannerRef = useRef<BannerAd>(null);
    useForeground(() => {
      // iOS can end a suspended app's web view, which leaves the banner blank.
      if (Platform.OS === 'ios') {
        bannerRef.current?.load();
      }
    });
    return (
      <BannerAd
        ref={bannerRef}
        unitId={unitId}
        size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
        width={width}
        maxHeight={maxHeight}
        onAdLoaded={onLoad}
        onAdFailedToLoad={onError}
      />
    );
  }

  return {
    async initialize() {
      await waitForForeground();
      // When the update fails, the consent from the previous launch applies.
      const info = await AdsConsent.gatherConsent().catch(() =>
        AdsConsent.getConsentInfo(),
      );
      return applyConsent(info);
    },
    showPrivacyOptions: async () =>
      applyConsent(await AdsConsent.showPrivacyOptionsForm()),
    Banner,
  };
}
