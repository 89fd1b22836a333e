import { type ReactNode, useState } from 'react';

import type { Tone } from '../constants/theme';
import type { TextSettingName } from '../db/profile/settings';
import { useLocalization } from '../hooks/useLocalization';
import { useProfile } from '../hooks/useNotebook';
import { TextSettingSheet } from './TextSettingSheet';
import { type IconName, IconTile, Row } from './ui';

interface TextSettingRowProps {
  name: TextSettingName;
  icon: IconName;
  tone?: Tone;
}

/** Shows one text of the profile, and edits it in a sheet. */
export function TextSettingRow({ name, icon, tone }: TextSettingRowProps): ReactNode {
  const { t } = useLocalization();
  const profile = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        title={t(`settings.text.${name}.title`)}
        subtitle={profile[name] || t('settings.notSet')}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TextSettingSheet name={name} onClose={() => setIsEditing(false)} />}
    </>
  );
}
