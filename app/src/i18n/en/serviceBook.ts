export const serviceBook = {} as const;
