import {useCallback, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {t} from 'i18next';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {CARD_GAP, CARD_RADIUS, GUTTER} from '@constants/theme';
import {useServices} from '@context/RuntimeContext';
import {createThemedStyles} from '@context/ThemeContext';
import {getAdConsentOptions} from '@src/premium/adConsent';

const BANNER_HEIGHT = 60;
const BANNER_INSET = 8;

/** Keeps one height whether the ad is loading, shown or failed, so that lists do not jump. */
export function AdSlot() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {ads} = useServices();
  const {data: consent} = useQuery(getAdConsentOptions(ads));
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setIsLoaded(false), []);
  const width = useWindowDimensions().width - 2 * (GUTTER + BANNER_INSET);
  return (
    <View style={styles.slot}>
      <View style={styles.titleLine}>
        <Badge label={t('premium.ad')} tone="neutral" />
        <Touchable
          hitSlop={{top: 18, bottom: 8, left: 12, right: 12}}
          onPress={() => navigation.navigate('Premium')}>
          <Text variant="caption" weight="bold" color="primary" isCompact>
            {t('premium.removeAds')}
          </Text>
        </Touchable>
      </View>
      <View style={styles.banner}>
        {!isLoaded && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            isCompact
            style={styles.fallback}>
            {t('premium.adFallback')}
          </Text>
        )}
        {consent?.canRequestAds && (
          <ads.Banner
            width={width}
            maxHeight={BANNER_HEIGHT}
            onLoad={handleLoad}
            onError={handleError}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: {
    marginBottom: CARD_GAP,
    padding: BANNER_INSET,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER - BANNER_INSET,
    paddingTop: 2,
    paddingBottom: 8,
  },
  banner: {
    height: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fallback: {position: 'absolute'},
}));
