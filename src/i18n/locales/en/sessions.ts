export const sessions = {} as const;

export const sessionsErrors = {} as const;

export const sessionsConsequences = {} as const;
