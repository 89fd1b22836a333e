export const payments = {} as const;

export const paymentsErrors = {} as const;

export const paymentsConsequences = {} as const;
