export const dashboard = {} as const;

export const dashboardErrors = {} as const;

export const dashboardConsequences = {} as const;
