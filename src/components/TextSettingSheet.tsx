import type { ReactNode } from 'react';

import { saveTextSetting, TEXT_SETTING_SCHEMAS, type TextSettingName } from '../db/profile/settings';
import { useCommandForm } from '../hooks/useCommandForm';
import { useLocalization } from '../hooks/useLocalization';
import { useProfile } from '../hooks/useNotebook';
import { useToast } from '../hooks/useToast';
import { FormSheet, TextField } from './ui';

export function TextSettingSheet({
  name,
  onClose,
}: {
  name: TextSettingName;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const profile = useProfile();
  const form = useCommandForm<{ text?: string }, void>({
    schema: TEXT_SETTING_SCHEMAS[name],
    defaultValues: { text: profile[name] },
    save: (context, values) => saveTextSetting(context, name, values),
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const isName = name === 'businessName' || name === 'displayName';

  return (
    <FormSheet title={t(`settings.text.${name}.title`)} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={t(`settings.text.${name}.label`)}
        hint={t(`settings.text.${name}.hint`)}
        keyboard={isName ? 'name' : 'sentence'}
        multiline={!isName}
        isLast
      />
    </FormSheet>
  );
}
