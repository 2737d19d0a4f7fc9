import {useQuery, useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import {useServices} from '@context/RuntimeContext';
import {useAreAdsVisible} from '@hooks/useAreAdsVisible';
import {useShowToast} from '@hooks/useShowToast';
import {getAdConsentOptions} from '@src/premium/adConsent';

/** The consent query stays disabled for a subscriber, since running it starts the consent flow. */
export function useAdPrivacyOptions() {
  const {ads} = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const options = getAdConsentOptions(ads);
  const {data: consent} = useQuery({...options, enabled: useAreAdsVisible()});

  async function showPrivacyOptions() {
    try {
      queryClient.setQueryData(
        options.queryKey,
        await ads.showPrivacyOptions(),
      );
    } catch {
      showToast({message: t('more.adPrivacyFailed')});
    }
  }

  return {
    hasPrivacyOptions: consent?.hasPrivacyOptions ?? false,
    showPrivacyOptions,
  };
}
