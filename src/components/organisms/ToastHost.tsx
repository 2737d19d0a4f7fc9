import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {
  CONTROL_RADIUS,
  GUTTER,
  MOTION_DURATION_MS,
  RAISED_SHADOW,
} from '@constants/theme';
import {useRuntime} from '@context/RuntimeContext';
import {createThemedStyles} from '@context/ThemeContext';

const TOAST_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 84;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {toast, hideToast} = useStore(useRuntime().toasts);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (toast === null) {
    return null;
  }
  const {message, action} = toast;
  return (
    <View style={[styles.host, {bottom: insets.bottom + TAB_BAR_CLEARANCE}]}>
      <Animated.View
        role="alert"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.toast}>
        <Text variant="label" color="onHero" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            hitSlop={14}
            onPress={() => {
              hideToast();
              action.onPress();
            }}>
            <Text weight="bold" color="accent" isCompact>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {position: 'absolute', left: GUTTER, right: GUTTER},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.toast,
    boxShadow: RAISED_SHADOW,
  },
  message: {flex: 1},
}));
