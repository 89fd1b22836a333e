export const statistics = {} as const;

export const statisticsErrors = {} as const;

export const statisticsConsequences = {} as const;
