import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useRuntime} from '@context/RuntimeContext';

/**
 * Returns a function that runs `action` for a signed-in user. A guest is sent to Sign-in, which
 * shows `reason`; the action runs if they sign in, and is dropped if they come back without.
 */
export function useRequireSignIn(): (
  reason: string,
  action: () => void,
) => void {
  const navigation = useNavigation();
  const {session} = useRuntime();
  return useCallback(
    (reason, action) => {
      const isSignedIn = () => session.store.getState().user !== null;
      if (isSignedIn()) {
        action();
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isSignedIn()) {
          action();
        }
      });
      navigation.navigate('SignIn', {reason});
    },
    [navigation, session],
  );
}
