export const absences = {} as const;

export const absencesErrors = {} as const;

export const absencesConsequences = {} as const;
