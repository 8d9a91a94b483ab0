export const gypsum = {} as const;
