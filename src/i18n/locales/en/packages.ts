export const packages = {} as const;

export const packagesErrors = {} as const;

export const packagesConsequences = {} as const;
