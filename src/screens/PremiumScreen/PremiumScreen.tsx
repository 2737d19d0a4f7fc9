import {Linking, StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {BackHeader} from '@components/molecules/BackHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useServices} from '@context/RuntimeContext';
import {Benefits} from './partials/Benefits';
import {ActiveHero, OfferHero} from './partials/PremiumHero';
import {PurchaseActions} from './partials/PurchaseActions';
import {usePremiumScreen} from './usePremiumScreen';

export function PremiumScreen() {
  const {billing, config} = useServices();
  const premium = usePremiumScreen();
  const {user} = premium;
  return (
    <ScrollScreen header={<BackHeader title={t('premium.title')} />}>
      {user?.premium ? (
        <ActiveHero expiresAt={user.premiumExpiresAt} />
      ) : (
        <OfferHero query={premium.offerQuery} />
      )}
      <Benefits />
      {user?.premium ? (
        <Button
          variant="secondary"
          label={t('premium.manage')}
          onPress={() => Linking.openURL(billing.manageUrl)}
        />
      ) : (
        <PurchaseActions {...premium} />
      )}
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('premium.terms')}
          onPress={() => Linking.openURL(config.termsUrl)}
        />
        <Button
          variant="link"
          label={t('premium.privacy')}
          onPress={() => Linking.openURL(config.privacyUrl)}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
