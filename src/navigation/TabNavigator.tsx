import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '@screens/CalendarScreen/CalendarScreen';
import {FavoritesScreen} from '@screens/FavoritesScreen/FavoritesScreen';
import {MoreScreen} from '@screens/MoreScreen/MoreScreen';
import {RatingsScreen} from '@screens/RatingsScreen/RatingsScreen';
import {ScreenerScreen} from '@screens/ScreenerScreen/ScreenerScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Ratings" component={RatingsScreen} />
      <Tab.Screen name="Screener" component={ScreenerScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
