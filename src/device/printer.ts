import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { A4_SIZE_POINTS, addPageMargins, PAGE_MARGIN_POINTS } from '../core/pageLayout';

/** Android resolves when its dialog opens, so its outcome is `unknown`. */
export type PrintOutcome = 'completed' | 'cancelled' | 'unknown';

export interface Printer {
  /** Renders an A4 PDF with page margins. Resolves the URI of a temporary file. */
  renderPdf(html: string): Promise<string>;
  /** Android reads the file after this resolves, so it has to stay until the next launch. */
  printPdf(uri: string): Promise<PrintOutcome>;
}

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async renderPdf(html) {
    // iOS takes margins as an option; Android only from CSS.
    const options = Platform.OS === 'ios' ? { html, margins: IOS_MARGINS } : { html: addPageMargins(html) };
    return (await printToFileAsync({ ...A4_SIZE_POINTS, ...options })).uri;
  },
  async printPdf(uri) {
    try {
      await printAsync({ uri });
      return Platform.OS === 'ios' ? 'completed' : 'unknown';
    } catch (error) {
      if (isPrintCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
