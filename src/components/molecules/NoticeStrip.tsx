import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {TONES, type Tone} from '@components/atoms/tones';
import {Touchable} from '@components/atoms/Touchable';
import {useTheme} from '@context/ThemeContext';

interface NoticeStripProps {
  message: string;
  icon: IconName;
  tone: Tone;
  action?: {label: string; onPress(): void};
}

/** A tinted line for an insight, a warning or an error that belongs to the content around it. */
export function NoticeStrip({message, icon, tone, action}: NoticeStripProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.strip, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable hitSlop={13} onPress={action.onPress}>
          <Text variant="caption" weight="bold" color={foreground} isCompact>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 12,
  },
  message: {flex: 1},
});
