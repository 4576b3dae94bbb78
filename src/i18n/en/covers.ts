export const covers = {} as const;
