import {StyleSheet, View} from 'react-native';
import {useTheme} from '@context/ThemeContext';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

const ARROWS: Partial<Record<Tone, string>> = {positive: '▲ ', negative: '▼ '};

export interface BadgeProps {
  label: string;
  tone: Tone;
}

/** Positive and negative badges carry an arrow, so color is not the only signal. */
export function Badge({label, tone}: BadgeProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Text variant="small" weight="bold" color={foreground}>
        {ARROWS[tone]}
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {borderRadius: 12, paddingHorizontal: 8, paddingVertical: 2},
});
