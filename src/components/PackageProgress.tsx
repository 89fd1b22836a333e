import type { ReactNode } from 'react';

import type { Tone } from '../constants/theme';
import { countUnusedSessions, isPackageUsable } from '../core/packages';
import type { StudentPackage } from '../db/schema';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { formatExpiry } from '../i18n/packagePhrases';
import { Inline, ProgressBar, Stack, Text } from './ui';

/** The sessions left in a package, as text and as a bar, and its expiry. */
export function PackageProgress({
  title,
  studentPackage,
}: {
  title: string;
  studentPackage: StudentPackage;
}): ReactNode {
  const localization = useLocalization();
  const today = useToday();
  const { t } = localization;
  const count = countUnusedSessions([studentPackage]);
  const isUsable = isPackageUsable(studentPackage, today);
  const unusableStatus = count === 0 ? t('packages.usedUp') : t('packages.expired');
  const status = isUsable ? t('common.sessionsLeft', { count }) : unusableStatus;
  const tone: Tone = isUsable ? 'success' : 'textSecondary';
  return (
    <Stack gap="sm">
      <Inline justify="space-between" wrap>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="rowTitle" tone={tone}>
          {status}
        </Text>
      </Inline>
      {/* The text above states the same, and a bar inside a button would be a nested control. */}
      <Stack aria-hidden>
        <ProgressBar label={status} fraction={count / studentPackage.sessionCount} tone={tone} />
      </Stack>
      <Text variant="caption" tone="textSecondary">
        {formatExpiry(localization, studentPackage.expiryDate, today)}
      </Text>
    </Stack>
  );
}
