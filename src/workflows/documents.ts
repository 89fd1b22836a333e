import { createFileName, joinUri } from '../core/filePaths';
import { getPaymentQr } from '../core/paymentQr';
import { getProfile } from '../db/profile/profile';
import type { PrintOutcome } from '../device/printer';
import type { Branding } from '../documents/layout';
import { runDeviceOperation, type WorkflowContext } from './context';
import { createTemporaryUri } from './temporaryFiles';

export interface PdfSource {
  /** The file name without its extension. Characters that a file name cannot hold are replaced. */
  fileStem: string;
  html: string;
}

const SHARE_FAILURE_TIMEOUT_MS = 500;

/** The iOS renderer cannot load local files, so images are inlined. */
function readPngDataUri({ device, imageDirectory }: WorkflowContext, fileName: string): Promise<string> {
  return runDeviceOperation(
    'brandingImageUnreadable',
    async () => `data:image/png;base64,${await device.files.readBase64(joinUri(imageDirectory, fileName))}`,
  );
}

export async function loadBranding(context: WorkflowContext): Promise<Branding> {
  const profile = getProfile(context);
  const paymentQr = getPaymentQr(profile);
  return {
    ...profile,
    logo: profile.logoFileName === null ? null : await readPngDataUri(context, profile.logoFileName),
    paymentQr:
      paymentQr?.source === 'image'
        ? { ...paymentQr, image: await readPngDataUri(context, paymentQr.image) }
        : paymentQr,
  };
}

async function createPdfFile({ device }: WorkflowContext, { fileStem, html }: PdfSource): Promise<string> {
  const uri = createTemporaryUri(device, createFileName(fileStem, 'pdf'));
  await device.files.move(await device.printer.renderPdf(html), uri);
  return uri;
}

export function sharePdf(context: WorkflowContext, source: PdfSource): Promise<void> {
  return runDeviceOperation('shareFailed', async () =>
    context.device.shareSheet.shareFile(await createPdfFile(context, source), 'pdf'),
  );
}

export function printPdf(context: WorkflowContext, source: PdfSource): Promise<PrintOutcome> {
  return runDeviceOperation('printFailed', async () =>
    context.device.printer.printPdf(await createPdfFile(context, source)),
  );
}

/** The share promise may never settle on iOS, so this waits only long enough to report a failure to open. */
export function shareText({ device }: WorkflowContext, message: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, SHARE_FAILURE_TIMEOUT_MS);
    void runDeviceOperation('shareFailed', () => device.shareSheet.shareText(message))
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}
