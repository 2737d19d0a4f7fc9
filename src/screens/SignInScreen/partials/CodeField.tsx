import {StyleSheet, TextInput, View} from 'react-native';
import {t} from 'i18next';
import {Text} from '@components/atoms/Text';
import {CONTROL_RADIUS} from '@constants/theme';
import {createThemedStyles, useTheme} from '@context/ThemeContext';
import {CODE_LENGTH} from '../useSignInScreen';

interface CodeFieldProps {
  value: string;
  onChange(text: string): void;
  isInvalid: boolean;
}

/** One input lies over the cells, so that autofill, paste and screen readers see one field. */
export function CodeField({value, onChange, isInvalid}: CodeFieldProps) {
  const {isDark} = useTheme();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}>
            <Text variant="figureSuffix" isNumeric isCompact>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: 8},
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  activeCell: {borderColor: colors.primary},
  invalidCell: {borderColor: colors.negative},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
