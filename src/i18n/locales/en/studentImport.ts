export const studentImport = {} as const;

export const studentImportErrors = {} as const;

export const studentImportConsequences = {} as const;
