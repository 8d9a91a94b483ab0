export const liming = {} as const;
