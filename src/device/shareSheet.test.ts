import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is shared with the types that both platforms need', async () => {
  await shareSheet.shareFile('file:///a.pdf', 'pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('Hello');

  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});
