export const settings = {} as const;

export const settingsErrors = {} as const;

export const settingsConsequences = {} as const;
