export const firstRun = {} as const;

export const firstRunErrors = {} as const;

export const firstRunConsequences = {} as const;
