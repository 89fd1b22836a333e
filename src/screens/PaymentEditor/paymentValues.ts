import type { z } from 'zod';

import type { paymentSchema } from '../../db/payments/savePayment';

export type PaymentValues = z.input<typeof paymentSchema>;
