import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {QueryStatus} from '@api/QueryStatus';
import {QueryNotice} from '@components/organisms/QueryNotice';
import {createThemedStyles} from '@context/ThemeContext';
import {useRefetchOnFocus} from '@hooks/useRefetchOnFocus';

export interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The screen's main query, which drives the offline bar and the retry toast. */
  query?: QueryStatus;
}

/** The frame of every screen: background, status bar inset, header and keyboard avoidance. */
export function Screen({header, query, children}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useRefetchOnFocus(query);
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{paddingTop: insets.top}}>{header}</View>
      {query && <QueryNotice query={query} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
