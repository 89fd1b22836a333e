import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { PackageProgress } from '../../../components/PackageProgress';
import { Card, Section, Text, Touchable } from '../../../components/ui';
import type { StudentPackage } from '../../../db/schema';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatPackageName } from '../../../i18n/packagePhrases';
import { PackageHistorySheet } from './PackageHistorySheet';

const MAX_VISIBLE_PACKAGE_COUNT = 3;

export function PackageSection({
  studentId,
  packages,
}: {
  studentId: string;
  packages: StudentPackage[];
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { t } = localization;
  const hiddenCount = packages.length - MAX_VISIBLE_PACKAGE_COUNT;

  function openPackage(packageId: string): void {
    setIsHistoryOpen(false);
    navigation.navigate('PackageDetail', { packageId });
  }

  return (
    <Section
      title={t('students.detail.packages')}
      action={{ label: t('students.detail.showAll'), onPress: () => setIsHistoryOpen(true) }}
    >
      {packages.slice(0, MAX_VISIBLE_PACKAGE_COUNT).map((studentPackage) => (
        <Touchable key={studentPackage.id} onPress={() => openPackage(studentPackage.id)}>
          <Card>
            <PackageProgress
              title={formatPackageName(localization, studentPackage)}
              studentPackage={studentPackage}
            />
          </Card>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="textSecondary" align="center">
          {t('students.detail.morePackages', { count: hiddenCount })}
        </Text>
      )}
      {isHistoryOpen && (
        <PackageHistorySheet
          studentId={studentId}
          onSelect={openPackage}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </Section>
  );
}
