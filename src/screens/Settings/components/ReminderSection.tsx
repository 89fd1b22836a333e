import { type ReactNode, useState } from 'react';

import { ReminderPermissionBanner } from '../../../components/ReminderPermissionBanner';
import { IconTile, OptionSheet, Row, RowGroup, Section } from '../../../components/ui';
import { saveReminderLead } from '../../../db/reminders/saveReminderLead';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { useToast } from '../../../hooks/useToast';
import type { Localization } from '../../../i18n';

const LEAD_MINUTES_OPTIONS = [0, 5, 10, 15, 30, 60, 120, 1440];

function formatLeadTime({ t }: Localization, leadMinutes: number): string {
  if (leadMinutes === 0) return t('reminders.lead.atStart');
  if (leadMinutes % 60 === 0) return t('reminders.lead.hours', { count: leadMinutes / 60 });
  return t('reminders.lead.minutes', { count: leadMinutes });
}

export function ReminderSection(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { reminderLeadMinutes } = useProfile();
  const runCommand = useCommand();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectLeadTime(leadMinutes: number): void {
    setIsPickerOpen(false);
    void runCommand((context) => saveReminderLead(context, leadMinutes), {
      onSuccess: () => showToast({ message: t('common.saved') }),
    });
  }

  return (
    <Section title={t('reminders.title')}>
      <ReminderPermissionBanner />
      <RowGroup>
        <Row
          title={t('reminders.leadTime')}
          subtitle={formatLeadTime(localization, reminderLeadMinutes)}
          leading={<IconTile icon="notifications-outline" tone="warning" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <OptionSheet
          title={t('reminders.leadTime')}
          options={LEAD_MINUTES_OPTIONS.map((value) => ({
            value,
            label: formatLeadTime(localization, value),
          }))}
          selectedValues={[reminderLeadMinutes]}
          onSelect={selectLeadTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
