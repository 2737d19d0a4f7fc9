import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {BackHeader} from '@components/molecules/BackHeader';
import {LegalLinks} from '@components/molecules/LegalLinks';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useServices} from '@context/RuntimeContext';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {Benefits} from './partials/Benefits';
import {ActiveHero, OfferHero} from './partials/PremiumHero';
import {PurchaseActions} from './partials/PurchaseActions';
import {usePremiumScreen} from './usePremiumScreen';

export function PremiumScreen() {
  const {billing} = useServices();
  const openUrl = useOpenUrl();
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
          onPress={() => openUrl(billing.manageUrl)}
        />
      ) : (
        <PurchaseActions {...premium} />
      )}
      <LegalLinks />
    </ScrollScreen>
  );
}
