export const documents = {} as const;

export const documentsErrors = {} as const;

export const documentsConsequences = {} as const;
