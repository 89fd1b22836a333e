export const teachers = {} as const;

export const teachersErrors = {} as const;

export const teachersConsequences = {} as const;
