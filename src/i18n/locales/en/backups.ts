export const backups = {} as const;

export const backupsErrors = {} as const;

export const backupsConsequences = {} as const;
