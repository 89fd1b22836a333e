import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { useLocalization } from '../../../hooks/useLocalization';
import { createStyleHook } from '../../../hooks/useTheme';
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from '../gridMetrics';

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);
const LINE_HEIGHT = 16;
const MAX_FULL_SIZE_LENGTH = 4;

export function HourLines(): ReactNode {
  const styles = useStyles();
  const { formatter } = useLocalization();
  const labels = HOURS.map((hour) => ({ hour, text: formatter.formatHour(hour) }));
  const isLong = labels.some(({ text }) => text.length > MAX_FULL_SIZE_LENGTH);
  return labels.map(({ hour, text }) => (
    <View key={hour} aria-hidden style={[styles.row, { top: hour * HOUR_HEIGHT - LINE_HEIGHT / 2 }]}>
      <Text
        variant="caption"
        tone="textSecondary"
        align="center"
        allowFontScaling={false}
        style={[styles.label, isLong && styles.longLabel]}
      >
        {text}
      </Text>
      <View style={styles.line} />
    </View>
  ));
}

const useStyles = createStyleHook((colors) => ({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  label: { width: HOUR_LABEL_WIDTH, fontSize: 11, lineHeight: LINE_HEIGHT },
  longLabel: { fontSize: 9.5 },
  line: { flex: 1, height: 1, marginTop: LINE_HEIGHT / 2, backgroundColor: colors.border },
}));
