import {TextInput, View} from 'react-native';
import {t} from 'i18next';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {CONTROL_RADIUS, FONTS, TOUCH_TARGET} from '@constants/theme';
import {
  createThemedStyles,
  useTextScale,
  useTheme,
} from '@context/ThemeContext';

/** The API refuses longer search text. */
const MAX_SEARCH_LENGTH = 100;
const FONT_SIZE = 15;
const MAX_TEXT_SCALE = 1.5;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchFieldProps) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const textScale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
        style={[styles.input, {fontSize: FONT_SIZE * textScale}]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          isPlain
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    color: colors.text,
  },
}));
