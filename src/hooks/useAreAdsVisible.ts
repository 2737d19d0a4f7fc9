import {useUser} from './useUser';

export function useAreAdsVisible(): boolean {
  return !useUser()?.premium;
}
