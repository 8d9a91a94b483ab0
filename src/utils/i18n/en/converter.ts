export const converter = {} as const;
