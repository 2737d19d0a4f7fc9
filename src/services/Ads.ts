import type {ComponentType} from 'react';

export interface BannerProps {
  width: number;
  maxHeight: number;
  onLoad(): void;
  onError(): void;
}

export interface AdConsent {
  canRequestAds: boolean;
  /** The user's region requires a way to revisit the consent choice. */
  hasPrivacyOptions: boolean;
}

export interface Ads {
  /** Runs the consent flow and starts the ad SDK if the result allows it. */
  initialize(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  Banner: ComponentType<BannerProps>;
}
