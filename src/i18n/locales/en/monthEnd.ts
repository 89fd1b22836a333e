export const monthEnd = {} as const;

export const monthEndErrors = {} as const;

export const monthEndConsequences = {} as const;
