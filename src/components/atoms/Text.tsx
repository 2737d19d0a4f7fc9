import {createContext, useContext} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {FONTS, TYPOGRAPHY, type ColorName} from '@constants/theme';
import {useTextScale, useTheme} from '@context/ThemeContext';

const MAX_SCALE = 2;
const MAX_COMPACT_SCALE = 1.25;

type Variant = keyof typeof TYPOGRAPHY;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Uses digits of equal width. */
  isNumeric?: boolean;
  /** Limits scaling, for text that is already large or sits in a dense control. */
  isCompact?: boolean;
}

const IsNestedContext = createContext(false);

function getVariantStyle(variant: Variant, scale: number): TextStyle {
  const style = TYPOGRAPHY[variant];
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
  };
}

/** A nested `Text` inherits each property that it does not set. */
export function Text(props: TextProps) {
  const isNested = useContext(IsNestedContext);
  const {
    variant = isNested ? undefined : 'body',
    color = isNested ? undefined : 'text',
    weight,
    align,
    isNumeric,
    isCompact,
    style,
    children,
    ...nativeProps
  } = props;
  const {colors} = useTheme();
  const maxScale = isCompact ? MAX_COMPACT_SCALE : MAX_SCALE;
  const scale = Math.min(useTextScale(), maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={variant && maxScale / scale}
      {...nativeProps}
      style={[
        variant && getVariantStyle(variant, scale),
        color && {color: colors[color]},
        weight && {fontFamily: FONTS[weight]},
        align && {textAlign: align},
        isNumeric && styles.numeric,
        style,
      ]}>
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({numeric: {fontVariant: ['tabular-nums']}});
