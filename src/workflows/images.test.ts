import { createWorkflowContext } from '../../tests/support/context';
import { saveExpense } from '../db/expenses/saveExpense';
import { setBrandingImage } from '../db/profile/branding';
import { deleteExpenseWithReceipt, saveExpenseWithReceipt } from './expenses';
import { deleteUnreferencedImages, pickAndStoreImage, takePendingImage } from './images';

const RENT = { amount: 50_000, date: '2027-01-05', category: 'Rent' };

const createContext = (overrides = {}) =>
  createWorkflowContext({ pickedImage: new Uint8Array([1, 2, 3]), ...overrides });
const listImages = ({ device, imageDirectory }) => device.files.listNames(imageDirectory);
const listCachedFiles = ({ device: { files } }) => files.listNames(files.cacheDirectory);

test.each([
  ['logo', /\.png$/],
  ['paymentQr', /\.png$/],
  ['receipt', /\.jpg$/],
])('a %s is stored with a name that matches %s', async (kind, expectedName) => {
  const context = await createContext();

  await pickAndStoreImage(context, kind);

  expect(listImages(context)).toEqual([expect.stringMatching(expectedName)]);
});

test('picking leaves no temporary file', async () => {
  const context = await createContext();

  await pickAndStoreImage(context, 'receipt');

  expect(listCachedFiles(context)).toEqual([]);
});

test('cancelling the picker resolves null', async () => {
  expect(await pickAndStoreImage(await createContext({ pickedImage: null }), 'logo')).toBeNull();
});

test('denied permission is reported', async () => {
  const context = await createContext({ isPhotoAccessGranted: false });

  await expect(pickAndStoreImage(context, 'logo')).rejects.toMatchObject({ code: 'photoAccessDenied' });
});

test.each([
  ['images', 'resizeImage'],
  ['files', 'move'],
])('a failure of %s.%s is reported and leaves no file', async (service, method) => {
  const context = await createContext();
  context.device[service][method] = () => Promise.reject(new Error('Operation failed'));

  await expect(pickAndStoreImage(context, 'logo')).rejects.toMatchObject({ code: 'imagePickFailed' });
  expect([...listImages(context), ...listCachedFiles(context)]).toEqual([]);
});

test('clean-up keeps exactly the images that records refer to', async () => {
  const context = await createContext();
  const logo = await pickAndStoreImage(context, 'logo');
  const paymentQr = await pickAndStoreImage(context, 'paymentQr');
  const receipt = await pickAndStoreImage(context, 'receipt');
  await pickAndStoreImage(context, 'receipt');
  setBrandingImage(context, 'logo', logo);
  setBrandingImage(context, 'paymentQr', paymentQr);
  saveExpense(context, { ...RENT, receiptFileName: receipt });

  deleteUnreferencedImages(context);

  expect(listImages(context)).toEqual([logo, paymentQr, receipt]);
});

test('replacing a receipt deletes the previous file', async () => {
  const context = await createContext();
  const id = saveExpense(context, { ...RENT, receiptFileName: await pickAndStoreImage(context, 'receipt') });
  const receiptFileName = await pickAndStoreImage(context, 'receipt');

  saveExpenseWithReceipt(context, { ...RENT, id, receiptFileName });

  expect(listImages(context)).toEqual([receiptFileName]);
});

test('deleting an expense deletes its receipt', async () => {
  const context = await createContext();
  const id = saveExpense(context, { ...RENT, receiptFileName: await pickAndStoreImage(context, 'receipt') });

  deleteExpenseWithReceipt(context, id);

  expect(listImages(context)).toEqual([]);
});

/** Leaves the picker open, as when Android destroys the activity. */
async function createInterruptedContext() {
  const context = await createContext();
  context.device.images.getPendingImage = async () => 'file:///picked.png';
  await new Promise((notifyPickerOpened) => {
    context.device.images.pickImage = () => new Promise(() => notifyPickerOpened());
    void pickAndStoreImage(context, 'receipt', 'expense-1');
  });
  return context;
}

test('an interrupted pick is recovered with its target', async () => {
  expect(await takePendingImage(await createInterruptedContext())).toEqual({
    kind: 'receipt',
    expenseId: 'expense-1',
    uri: 'file:///picked.png',
  });
});

test('an interrupted pick is recovered only once', async () => {
  const context = await createInterruptedContext();
  await takePendingImage(context);

  expect(await takePendingImage(context)).toBeNull();
});

test('a completed pick leaves nothing to recover', async () => {
  const context = await createContext();
  context.device.images.getPendingImage = async () => 'file:///picked.png';

  await pickAndStoreImage(context, 'logo');

  expect(await takePendingImage(context)).toBeNull();
});
