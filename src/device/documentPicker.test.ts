import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled pick resolves null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a file of any MIME type is returned', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///c/a', name: 'a.json', mimeType: 'application/octet-stream', size: null }],
  });

  expect(await documentPicker.pickDocument()).toEqual({ uri: 'file:///c/a', name: 'a.json' });
});
