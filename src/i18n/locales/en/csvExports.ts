export const csvExports = {} as const;

export const csvExportsErrors = {} as const;

export const csvExportsConsequences = {} as const;
