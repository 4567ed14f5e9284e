export const wholesale = {} as const;
