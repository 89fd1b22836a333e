export const invoices = {} as const;

export const invoicesErrors = {} as const;

export const invoicesConsequences = {} as const;
