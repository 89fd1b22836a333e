import type { ReactNode } from 'react';

import { TextSettingRow } from '../../components/TextSettingRow';
import { IconTile, Row, RowGroup, Screen, Section, Text } from '../../components/ui';
import { useLocalization } from '../../hooks/useLocalization';
import type { RouteProps } from '../../navigation/params';
import { CurrencyRow } from './components/CurrencyRow';
import { InvoiceSection } from './components/InvoiceSection';
import { PreferenceSection } from './components/PreferenceSection';
import { ReminderSection } from './components/ReminderSection';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.sections.business')}>
        <RowGroup>
          <TextSettingRow name="businessName" icon="storefront-outline" />
          <Row
            title={t('settings.branding.title')}
            subtitle={t('settings.branding.hint')}
            leading={<IconTile icon="color-palette-outline" />}
            onPress={() => navigation.navigate('Branding')}
          />
          <CurrencyRow />
        </RowGroup>
      </Section>
      <ReminderSection />
      <InvoiceSection />
      <PreferenceSection />
      <Section title={t('settings.sections.data')}>
        <RowGroup>
          <Row
            title={t('lock.title')}
            subtitle={t('settings.lock.hint')}
            leading={<IconTile icon="lock-closed-outline" tone="accent" />}
            onPress={() => navigation.navigate('LockSettings')}
          />
          <Row
            title={t('settings.backups.title')}
            subtitle={t('settings.backups.hint')}
            leading={<IconTile icon="archive-outline" tone="accent" />}
            onPress={() => navigation.navigate('Backups')}
          />
        </RowGroup>
        <Text variant="caption" tone="textSecondary" align="center">
          {t('settings.privacyNote')}
        </Text>
      </Section>
    </Screen>
  );
}
