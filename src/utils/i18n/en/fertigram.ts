export const fertigram = {} as const;
