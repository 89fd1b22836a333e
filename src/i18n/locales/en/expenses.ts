export const expenses = {} as const;

export const expensesErrors = {} as const;

export const expensesConsequences = {} as const;
