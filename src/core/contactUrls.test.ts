import { getMailUrl, getPhoneUrl } from './contactUrls';

test('the trunk prefix of an international number is not dialled', () => {
  expect(getPhoneUrl('tel', '+44 (0)20 7946-0000')).toBe('tel:+442079460000');
});

test('an address cannot add parameters to its link', () => {
  expect(getMailUrl('ana?cc=x@example.com')).toBe('mailto:ana%3Fcc%3Dx@example.com');
});
