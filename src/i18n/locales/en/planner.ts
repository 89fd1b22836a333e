export const planner = {} as const;

export const plannerErrors = {} as const;

export const plannerConsequences = {} as const;
