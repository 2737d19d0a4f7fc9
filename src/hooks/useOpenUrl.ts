import {useCallback} from 'react';
import {Linking} from 'react-native';
import {t} from 'i18next';
import {useShowToast} from './useShowToast';

/** Opens a URL in another app, and shows a toast when no installed app handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const showToast = useShowToast();
  return useCallback(
    async url => {
      try {
        await Linking.openURL(url);
      } catch {
        showToast({message: t('errors.link_failed')});
      }
    },
    [showToast],
  );
}
