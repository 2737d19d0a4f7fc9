import {View, type ViewProps} from 'react-native';
import {CARD_RADIUS, GUTTER, RAISED_SHADOW} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';

interface CardProps extends ViewProps {
  /** `hero` is navy: its content uses the `onHero` colors. */
  variant?: 'surface' | 'hero';
}

export function Card({variant = 'surface', style, ...viewProps}: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {borderRadius: CARD_RADIUS, padding: GUTTER, gap: 10},
  surface: {backgroundColor: colors.surface},
  hero: {backgroundColor: colors.hero, boxShadow: RAISED_SHADOW},
}));
