import {useContext} from 'react';
import {View} from 'react-native';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {t} from 'i18next';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useServices} from '@context/RuntimeContext';
import {createThemedStyles} from '@context/ThemeContext';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Calendar: 'calendar-month',
  Favorites: 'star',
  Ratings: 'swap-vertical-bold',
  Screener: 'table-search',
  More: 'dots-horizontal-circle',
};

/** The rounded bar floats over the screens, which pad their content by its reported height. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const {environmentLabel} = useServices().config;

  function selectTab({key, name}: {key: string; name: string}) {
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 8)}]}>
      {environmentLabel && (
        <Text
          variant="tab"
          color="warning"
          isCompact
          style={styles.environment}>
          {environmentLabel}
        </Text>
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'onHeroMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}>
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                isCompact>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.hero,
  },
  tabs: {flexDirection: 'row', paddingHorizontal: 6},
  tab: {flexGrow: 1, alignItems: 'center', paddingTop: 10, gap: 3},
  pill: {
    width: 54,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: {backgroundColor: colors.onHeroTint},
  environment: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.warningTint,
  },
}));
