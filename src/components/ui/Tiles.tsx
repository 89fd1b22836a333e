import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, MAX_DISPLAY_FONT_SCALE, RADIUS, type Tone } from '../../constants/theme';
import type { LocalDate } from '../../core/dates';
import { getInitials } from '../../core/names';
import { useFontScale } from '../../hooks/useFontScale';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TILE_SIZE = 44;
const AVATAR_TONES: Tone[] = ['primary', 'secondary', 'accent', 'success'];

/** `color` overrides `tone`, for a class's colour. */
export function IconTile({
  icon,
  tone = 'primary',
  color,
}: {
  icon: IconName;
  tone?: Tone;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  const iconColor = color ?? colors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: getTint(iconColor) }]}>
      <Icon name={icon} size={22} color={iconColor} />
    </View>
  );
}

/** The colour follows from `name`, so that a person looks the same on every screen. */
export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const { colors } = useTheme();
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles.avatar,
        isLarge && styles.largeAvatar,
        { backgroundColor: getTint(colors[tone]) },
      ]}
    >
      <Text variant={isLarge ? 'heading' : 'bodyStrong'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function DateTile({ date, tone = 'primary' }: { date: LocalDate; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { formatter } = useLocalization();
  const size = TILE_SIZE * Math.min(useFontScale(), MAX_DISPLAY_FONT_SCALE);
  const isMonthFirst = formatter.language === 'ja' || formatter.language === 'ko';
  const textProps = { tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE };
  return (
    <View
      style={[
        styles.tile,
        isMonthFirst && styles.monthFirst,
        { width: size, height: size, backgroundColor: getTint(colors[tone]) },
      ]}
    >
      <Text {...textProps} variant="rowTitle" style={styles.day}>
        {Number(date.slice(8, 10))}
      </Text>
      <Text {...textProps} variant="chip" adjustsFontSizeToFit style={styles.month}>
        {formatter.formatDate(date, 'shortMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  avatar: { borderRadius: RADIUS.pill },
  largeAvatar: { width: 64, height: 64 },
  monthFirst: { flexDirection: 'column-reverse' },
  day: { lineHeight: 20 },
  month: { fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
});
