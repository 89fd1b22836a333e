import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

import type { Language } from '../../core/locale';

export const FONT_ASSETS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

/** One family per weight, because Android resolves only regular and bold within an asset family. */
export const FONT_FAMILIES = { 500: 'Nunito_500Medium', 700: 'Nunito_700Bold', 800: 'Nunito_800ExtraBold' };

/** Text with Japanese or Korean characters uses the system font: glyph fallback from Nunito would lose the weight. */
export function getCjkFontStyle(weight: keyof typeof FONT_FAMILIES, language: Language): TextStyle {
  const fontWeight = weight === 500 ? '400' : '700';
  // Without it, iOS draws Chinese glyph variants on a phone that is not set to Japanese.
  return Platform.OS === 'ios' && language === 'ja'
    ? { fontWeight, fontFamily: 'Hiragino Sans' }
    : { fontWeight };
}
