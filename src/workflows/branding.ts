import { getToday } from '../db/context';
import { type BrandingImageKind, setBrandingImage } from '../db/profile/branding';
import { getProfile } from '../db/profile/profile';
import { renderDocument } from '../documents/layout';
import { buildSampleInvoiceContent } from '../documents/sampleInvoice';
import type { WorkflowContext } from './context';
import { loadBranding, printPdf } from './documents';
import { deleteUnreferencedImages, pickAndStoreImage } from './images';

/** A null `fileName` removes the image. The file that is no longer used is deleted, also if saving fails. */
export function replaceBrandingImage(
  context: WorkflowContext,
  kind: BrandingImageKind,
  fileName: string | null,
): void {
  try {
    setBrandingImage(context, kind, fileName);
  } finally {
    deleteUnreferencedImages(context);
  }
}

/** Resolves false if the user cancels the picker. */
export async function pickBrandingImage(context: WorkflowContext, kind: BrandingImageKind): Promise<boolean> {
  const fileName = await pickAndStoreImage(context, kind);
  if (fileName !== null) replaceBrandingImage(context, kind, fileName);
  return fileName !== null;
}

/** Opens the print dialog, which unlike the share sheet shows the page on both platforms. */
export async function previewSampleInvoice(context: WorkflowContext): Promise<void> {
  const content = buildSampleInvoiceContent(context, getProfile(context), getToday(context));
  await printPdf(context, {
    fileStem: `${content.title} ${content.stamp}`,
    html: renderDocument(context, await loadBranding(context), content),
  });
}
