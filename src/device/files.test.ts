import { Directory, File } from 'expo-file-system';

import { createFileService } from './files';

jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///d/' }, cache: { uri: 'file:///c/' } },
  File: jest.fn(),
  Directory: jest.fn(),
}));

const files = createFileService();

test('a missing file has no size', () => {
  File.mockReturnValue({ exists: false, size: 0 });

  expect(files.getSize('file:///d/a')).toBeNull();
});

test('a missing directory has no names', () => {
  Directory.mockReturnValue({ exists: false });

  expect(files.listNames('file:///d/a')).toEqual([]);
});

test('a missing file is not deleted', () => {
  const file = { exists: false, delete: jest.fn() };
  File.mockReturnValue(file);

  files.deleteFile('file:///d/a');

  expect(file.delete).not.toHaveBeenCalled();
});

test('a failed write rejects', async () => {
  File.mockReturnValue({ exists: true, write: () => Promise.reject(new Error('No space left')) });

  await expect(files.write('file:///d/a', 'text', { append: true })).rejects.toThrow('No space left');
});
