import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Divider} from '@components/atoms/Divider';
import {CARD_GAP, CARD_RADIUS, GUTTER} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';

interface RowFrameProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, so that a long card can be virtualized. */
export function RowFrame({isFirst, isLast, children}: RowFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingHorizontal: GUTTER, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
  last: {
    marginBottom: CARD_GAP,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
}));
