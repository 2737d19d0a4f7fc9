import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@components/atoms/Text';
import type {Ads, BannerProps} from '@services/Ads';

function PlaceholderBanner({width, maxHeight, onLoad}: BannerProps) {
  useEffect(onLoad, [onLoad]);
  return (
    <View style={[styles.banner, {width, height: maxHeight}]}>
      <Text variant="caption" color="textMuted" isCompact>
        Sample advertisement
      </Text>
    </View>
  );
}

const CONSENT = {canRequestAds: true, hasPrivacyOptions: false};

export const fakeAds: Ads = {
  initialize: async () => CONSENT,
  showPrivacyOptions: async () => CONSENT,
  Banner: PlaceholderBanner,
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: 'rgba(128, 128, 160, 0.08)',
  },
});
