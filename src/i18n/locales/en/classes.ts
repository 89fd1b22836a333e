export const classes = {} as const;

export const classesErrors = {} as const;

export const classesConsequences = {} as const;
