import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useNavigationContainerRef} from '@react-navigation/native';
import {useServices} from '@context/RuntimeContext';
import {LINK_PREFIX} from '@utils/links';
import {parseLink} from './parseLink';

/**
 * Opens links and tapped notifications over the tabs, whether they launch the app or not.
 * Returns the ref for the navigation container, which is ready before this hook's effect runs.
 */
export function useDeepLinks() {
  const navigationRef = useNavigationContainerRef();
  const {notifier} = useServices();
  useEffect(() => {
    function openLink(url: string | null | undefined) {
      if (url?.toLowerCase().startsWith(LINK_PREFIX)) {
        navigationRef.dispatch(parseLink(url));
      }
    }
    Linking.getInitialURL().then(openLink);
    notifier.getLaunchUrl().then(openLink);
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    const unsubscribeFromPresses = notifier.onPress(openLink);
    return () => {
      subscription.remove();
      unsubscribeFromPresses();
    };
  }, [navigationRef, notifier]);
  return navigationRef;
}
