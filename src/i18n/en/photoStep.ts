export const photoStep = {} as const;
