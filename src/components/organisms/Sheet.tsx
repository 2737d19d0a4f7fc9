import {useEffect, type PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '@components/atoms/Text';
import {GUTTER, MOTION_DURATION_MS} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {Overlay} from './Overlay';

const SLIDE_DISTANCE = 240;

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** A bottom sheet for pickers and action lists. */
export function Sheet({title, isOpen, onClose, children}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(
      withTiming(isOpen ? 0 : SLIDE_DISTANCE, {duration: MOTION_DURATION_MS}),
    );
  }, [isOpen, offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="bottom">
      <Animated.View style={[styles.sheet, slideStyle]}>
        <View style={styles.handle} />
        <ScrollView
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + GUTTER},
          ]}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: GUTTER},
  title: {marginBottom: 8},
}));
