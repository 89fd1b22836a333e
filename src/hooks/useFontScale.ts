import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/theme';

/** Returns the factor by which the phone's text size enlarges body text, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
