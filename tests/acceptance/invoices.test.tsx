import { screen } from '@testing-library/react-native';

import { getInvoice, listInvoiceLines } from '../../src/db/invoices/getInvoice';
import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { createIssuedInvoice, createStudent, sellTestPackage } from '../support/records';

async function openInvoice(context) {
  await renderApp(context);
  await openTab('Invoices');
  await tap(/Ana Ruiz/);
}

test('check 5: adding the same package again leaves one line with quantity 2 and twice the total', async () => {
  const context = await createWorkflowContext();
  const invoiceId = sellTestPackage(context, createStudent(context));
  await openInvoice(context);

  await tap('Edit');
  await tap('Add a line');
  await tap(/Its sessions can be used at once/);
  await tap('Package: Choose');
  await tap(/10 sessions/, 'radio');
  await tap(/^Add$/);
  await tap('Save');

  expect(listInvoiceLines(context, invoiceId)).toMatchObject([{ quantity: 2 }]);
  expect(await screen.findByText(/^2 × €300.00/)).toBeOnTheScreen();
  expect(screen.getAllByText('€600.00')).not.toHaveLength(0);
});

test('check 6: a payment of 40 on 100 leaves it part paid with a balance of −60, and 60 more pays it', async () => {
  const context = await createWorkflowContext();
  const invoiceId = createIssuedInvoice(context, createStudent(context), 100_000);
  await openInvoice(context);

  await tap('Record payment');
  await fillField('Amount', '40');
  await tap('Save');
  expect(await screen.findByText('Part paid')).toBeOnTheScreen();
  await tap(/Ana Ruiz/);
  expect(await screen.findByText('−€60.00')).toBeOnTheScreen();

  await tap('Back');
  await tap('Record payment');
  await tap('Save');
  expect(await screen.findByRole('button', { name: /Payment.*€60.00/ })).toBeOnTheScreen();
  expect(getInvoice(context, invoiceId).status).toBe('paid');
});
