export const lock = {} as const;

export const lockErrors = {} as const;

export const lockConsequences = {} as const;
