import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Prints `html` to `path` in a new tab, and reads the result with Poppler's command-line tools. */
export async function printToPdf(browserContext, html, path) {
  const page = await browserContext.newPage();
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();

  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return {
    text,
    pageTexts: text.split('\f').slice(0, -1),
    info: execFileSync('pdfinfo', [path], { encoding: 'utf8' }),
    /** Returns the content of the QR code on the first page, or undefined if none can be read. */
    decodeQrCode() {
      const image = PNG.sync.read(
        execFileSync('pdftoppm', ['-png', '-r', '150', '-singlefile', path], { maxBuffer: MAX_OUTPUT_BYTES }),
      );
      return jsQR(new Uint8ClampedArray(image.data), image.width, image.height)?.data;
    },
  };
}
