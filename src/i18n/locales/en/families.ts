export const families = {} as const;

export const familiesErrors = {} as const;

export const familiesConsequences = {} as const;
