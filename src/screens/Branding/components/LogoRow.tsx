import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconTile, Row } from '../../../components/ui';
import { MIN_TOUCH_SIZE, RADIUS, THEME_COLORS } from '../../../constants/theme';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile, useWorkflowContext } from '../../../hooks/useNotebook';
import { getImageUri } from '../../../workflows/images';
import { useBrandingImage } from '../useBrandingImage';

export function LogoRow(): ReactNode {
  const { t } = useLocalization();
  const { logoFileName } = useProfile();
  const context = useWorkflowContext();
  const { showActions } = useDialogs();
  const { pickImage, removeImage } = useBrandingImage('logo');
  const title = t('documents.logo');

  if (logoFileName === null) {
    return (
      <Row
        title={t('settings.logo.add')}
        subtitle={t('settings.logo.addHint')}
        leading={<IconTile icon="image-outline" />}
        onPress={pickImage}
      />
    );
  }

  function showLogoActions(): void {
    showActions(title, [
      { label: t('settings.logo.change'), icon: 'image-outline', onPress: pickImage },
      { label: t('settings.logo.remove'), icon: 'trash-outline', isDestructive: true, onPress: removeImage },
    ]);
  }

  const logo = (
    <Image
      aria-hidden
      source={{ uri: getImageUri(context, logoFileName) }}
      resizeMode="contain"
      style={styles.logo}
    />
  );
  return (
    <Row title={title} subtitle={t('settings.logo.changeHint')} leading={logo} onPress={showLogoActions} />
  );
}

const styles = StyleSheet.create({
  // White in both themes, like the paper that it is printed on.
  logo: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: THEME_COLORS.light.surface,
  },
});
