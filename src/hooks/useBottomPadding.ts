import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {GUTTER} from '@constants/theme';

/** The padding that lets scrolled content clear the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? insets.bottom) + GUTTER;
}
