import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));

test('a PDF is A4, with margins set the way that the platform reads them', async () => {
  await printer.renderPdf('<head></head>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: '<head></head>', margins: { top: 42, right: 42, bottom: 42, left: 42 } },
      android: { html: '<head><style>@page { margin: 42pt; }</style></head>' },
    }),
  });
});

test('only iOS reports a completed print', async () => {
  expect(await printer.printPdf('file:///a.pdf')).toBe(
    Platform.select({ ios: 'completed', android: 'unknown' }),
  );
});

test('a cancelled print is not an error', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  expect(await printer.printPdf('file:///a.pdf')).toBe('cancelled');
});

test('any other print failure rejects', async () => {
  printAsync.mockRejectedValueOnce(new Error('Another print request is in progress'));

  await expect(printer.printPdf('file:///a.pdf')).rejects.toThrow('in progress');
});
