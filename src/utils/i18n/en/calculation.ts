export const calculation = {} as const;
