import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  type Tone,
  TYPOGRAPHY,
} from '../../constants/theme';
import { mapValues } from '../../core/collections';
import { containsCjk } from '../../core/names';
import { useLocalization } from '../../hooks/useLocalization';
import { createStyleHook } from '../../hooks/useTheme';
import { FONT_FAMILIES, getCjkFontStyle } from './fonts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const toneStyles = useToneStyles();
  const { language } = useLocalization().formatter;
  const { weight } = TYPOGRAPHY[variant];
  const isCjk = [children].flat().some((child) => typeof child === 'string' && containsCjk(child));
  return (
    <NativeText
      maxFontSizeMultiplier={weight === 800 ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        variantStyles[variant],
        toneStyles[tone],
        isCjk ? getCjkFontStyle(weight, language) : fontStyles[weight],
        align && alignmentStyles[align],
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
}

const variantStyles = StyleSheet.create(
  mapValues(TYPOGRAPHY, ({ fontSize, lineHeight }): TextStyle => ({ fontSize, lineHeight, flexShrink: 1 })),
);
const fontStyles = StyleSheet.create(mapValues(FONT_FAMILIES, (fontFamily) => ({ fontFamily })));
const alignmentStyles = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });
const useToneStyles = createStyleHook((colors) => mapValues(colors, (color) => ({ color })));
