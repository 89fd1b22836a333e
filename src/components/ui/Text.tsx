import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, type Tone, TYPOGRAPHY } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getFontStyle } from './fonts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.4;

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocalization().formatter;
  const { fontSize, lineHeight, weight } = TYPOGRAPHY[variant];
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      maxFontSizeMultiplier={weight === 800 ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        { fontSize, lineHeight, color: colors[tone], textAlign: align, flexShrink: 1 },
        getFontStyle(weight, text, language),
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
}
