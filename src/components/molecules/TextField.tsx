import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {Text} from '@components/atoms/Text';
import {CONTROL_RADIUS, FONTS} from '@constants/theme';
import {
  createThemedStyles,
  useTextScale,
  useTheme,
} from '@context/ThemeContext';
import {NoticeStrip} from './NoticeStrip';

const FONT_SIZE = 16;
const MAX_SCALE = 1.6;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorText?: string;
}

export function TextField({label, errorText, ...inputProps}: TextFieldProps) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const scale = Math.min(useTextScale(), MAX_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_SCALE / scale}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {fontSize: FONT_SIZE * scale},
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorText !== undefined && styles.invalid,
        ]}
      />
      {errorText && (
        <NoticeStrip tone="negative" icon="alert-circle" message={errorText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 8},
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    fontFamily: FONTS.regular,
    color: colors.text,
  },
  multiline: {minHeight: 112, maxHeight: 180, textAlignVertical: 'top'},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.negative},
}));
