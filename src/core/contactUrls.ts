export function getPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  // "(0)" in an international number is a trunk prefix that must not be dialled.
  return `${scheme}:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
