import {StatusBar} from 'react-native';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@context/ThemeContext';
import {AccountScreen} from '@screens/AccountScreen/AccountScreen';
import {AppearanceScreen} from '@screens/AppearanceScreen/AppearanceScreen';
import {CompanyScreen} from '@screens/CompanyScreen/CompanyScreen';
import {FilingScreen} from '@screens/FilingScreen/FilingScreen';
import {GlossaryIndustryScreen} from '@screens/GlossaryScreen/GlossaryIndustryScreen';
import {GlossaryScreen} from '@screens/GlossaryScreen/GlossaryScreen';
import {HolidaysScreen} from '@screens/HolidaysScreen/HolidaysScreen';
import {AddFavoriteScreen} from '@screens/AddFavoriteScreen/AddFavoriteScreen';
import {ImportScreen} from '@screens/ImportScreen/ImportScreen';
import {PredictionsScreen} from '@screens/PredictionsScreen/PredictionsScreen';
import {PremiumScreen} from '@screens/PremiumScreen/PremiumScreen';
import {SignInScreen} from '@screens/SignInScreen/SignInScreen';
import {NotificationsScreen} from '@screens/NotificationsScreen/NotificationsScreen';
import {TranscriptScreen} from '@screens/TranscriptScreen/TranscriptScreen';
import {UnknownLinkScreen} from '@screens/UnknownLinkScreen/UnknownLinkScreen';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const {colors, isDark} = useTheme();
  const navigationRef = useDeepLinks();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen
          name="Company"
          component={CompanyScreen}
          // A full-screen back swipe would compete with scrubbing the price chart.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="Filing" component={FilingScreen} />
        <Stack.Screen
          name="GlossaryIndustry"
          component={GlossaryIndustryScreen}
        />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
        <Stack.Screen name="AddFavorite" component={AddFavoriteScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Predictions" component={PredictionsScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Transcript" component={TranscriptScreen} />
        <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
