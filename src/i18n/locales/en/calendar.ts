export const calendar = {} as const;

export const calendarErrors = {} as const;

export const calendarConsequences = {} as const;
