const silent = (): void => undefined;

export const haptics = { select: silent, success: silent, failure: silent };
