import type { BrandingImageKind } from '../../db/profile/branding';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { pickBrandingImage, replaceBrandingImage } from '../../workflows/branding';

interface BrandingImageActions {
  pickImage: () => Promise<boolean>;
  removeImage: () => Promise<boolean>;
}

export function useBrandingImage(kind: BrandingImageKind): BrandingImageActions {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const showSavedToast = (): void => showToast({ message: t('common.saved') });
  return {
    pickImage: () =>
      runCommand((context) => pickBrandingImage(context, kind), {
        onSuccess(isPicked) {
          if (isPicked) showSavedToast();
        },
      }),
    removeImage: () =>
      runCommand((context) => replaceBrandingImage(context, kind, null), { onSuccess: showSavedToast }),
  };
}
