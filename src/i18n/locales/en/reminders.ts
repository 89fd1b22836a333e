export const reminders = {} as const;

export const remindersErrors = {} as const;

export const remindersConsequences = {} as const;
