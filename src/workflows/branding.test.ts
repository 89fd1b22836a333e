import { createWorkflowContext, readFileText } from '../../tests/support/context';
import { getProfile } from '../db/profile/profile';
import { pickBrandingImage, previewSampleInvoice, replaceBrandingImage } from './branding';
import { loadBranding } from './documents';

let context;
beforeEach(async () => {
  context = await createWorkflowContext({ pickedImage: new TextEncoder().encode('logo') });
});

const listImageNames = () => context.device.files.listNames(context.imageDirectory);

test('a replaced logo leaves no file behind', async () => {
  await pickBrandingImage(context, 'logo');

  await pickBrandingImage(context, 'logo');

  expect(listImageNames()).toEqual([getProfile(context).logoFileName]);
});

test('a removed logo leaves no file behind', async () => {
  await pickBrandingImage(context, 'logo');

  replaceBrandingImage(context, 'logo', null);

  expect(listImageNames()).toEqual([]);
});

test('cancelling the picker keeps the logo', async () => {
  await pickBrandingImage(context, 'logo');
  context.phone.pickedImage = null;

  await pickBrandingImage(context, 'logo');

  expect((await loadBranding(context)).logo).toBe('data:image/png;base64,bG9nbw==');
});

test('a missing image file is reported by its cause', async () => {
  replaceBrandingImage(context, 'logo', 'missing.png');

  await expect(loadBranding(context)).rejects.toThrow('brandingImageUnreadable');
});

test('the sample invoice shows the next number', async () => {
  await previewSampleInvoice(context);

  expect(readFileText(context.phone, context.phone.printedUris[0])).toContain('INV-0001');
});

test('the sample invoice uses up no number', async () => {
  await previewSampleInvoice(context);

  expect(getProfile(context).nextInvoiceNumber).toBe(1);
});
