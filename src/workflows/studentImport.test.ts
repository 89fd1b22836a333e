import { createWorkflowContext } from '../../tests/support/context';
import { pickStudentFile } from './studentImport';

const createContext = (buffer) =>
  createWorkflowContext({ pickedDocument: { name: 'students.csv', bytes: new Uint8Array(buffer) } });

test.each([
  ['Windows-1252 text', Buffer.from('Nombre\nMuñoz', 'latin1'), 'csvNotUtf8'],
  ['UTF-16 text', Buffer.from('Name\nAna', 'utf16le'), 'csvNotUtf8'],
  ['a file over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'csvFileTooLarge'],
  ['an empty file', Buffer.alloc(0), 'csvEmpty'],
])('%s is refused with its cause', async (_, buffer, expectedCode) => {
  await expect(pickStudentFile(await createContext(buffer))).rejects.toMatchObject({ code: expectedCode });
});

test("the picker's copy is deleted", async () => {
  const context = await createContext(Buffer.from('Name\nAna'));

  await pickStudentFile(context);

  expect(context.device.files.listNames(context.device.files.cacheDirectory)).toEqual([]);
});

test('cancelling the picker resolves null', async () => {
  expect(await pickStudentFile(await createWorkflowContext())).toBeNull();
});
