import type { DatabaseContext } from '../../src/db/context';
import { saveSepaAccount } from '../../src/db/profile/branding';
import { saveTextSetting } from '../../src/db/profile/settings';

/** Spain's example in the IBAN registry. */
const EXAMPLE_IBAN = 'ES91 2100 0418 4502 0005 1332';

export function seedBranding(context: DatabaseContext): void {
  saveTextSetting(context, 'displayName', { text: 'Marta' });
  saveTextSetting(context, 'contactDetails', { text: 'marta@example.com\n+34 600 000 000' });
  saveTextSetting(context, 'paymentDetails', { text: 'Cash is welcome too.' });
  saveSepaAccount(context, { bankAccountName: 'Marta Vidal', iban: EXAMPLE_IBAN });
}
