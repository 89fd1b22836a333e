import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Screen, Section } from '../../components/ui';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useNotebook';

const TEACHING_LINKS = [
  { route: 'Classes', icon: 'book-outline', tone: 'primary' },
  { route: 'Absences', icon: 'repeat', tone: 'secondary' },
  { route: 'Planner', icon: 'reader-outline', tone: 'success' },
  { route: 'Teachers', icon: 'person-outline', tone: 'primary' },
  { route: 'DaysOff', icon: 'sunny-outline', tone: 'warning' },
] as const;

const MONEY_LINKS = [
  { route: 'PackageTemplates', icon: 'ticket-outline', tone: 'warning' },
  { route: 'Expenses', icon: 'wallet-outline', tone: 'accent' },
  { route: 'Statistics', icon: 'stats-chart-outline', tone: 'primary' },
  { route: 'CsvExports', icon: 'download-outline', tone: 'success' },
] as const;

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { businessName } = useProfile();

  function renderLink({
    route,
    icon,
    tone,
  }: (typeof TEACHING_LINKS | typeof MONEY_LINKS)[number]): ReactNode {
    return (
      <Row
        key={route}
        title={t(`more.${route}.title`)}
        subtitle={t(`more.${route}.detail`)}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen title={t('common.tabs.More')} subtitle={businessName}>
      <Section title={t('more.teaching')}>
        <RowGroup>{TEACHING_LINKS.map(renderLink)}</RowGroup>
      </Section>
      <Section title={t('more.money')}>
        <RowGroup>{MONEY_LINKS.map(renderLink)}</RowGroup>
      </Section>
      <Section title={t('more.notebook')}>
        <RowGroup>
          <Row
            title={t('settings.title')}
            subtitle={t('more.Settings.detail')}
            leading={<IconTile icon="settings-outline" />}
            onPress={() => navigation.navigate('Settings')}
          />
          <Row
            title={t('backups.title')}
            subtitle={t('more.Backups.detail')}
            leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
            onPress={() => navigation.navigate('Backups')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
