export const taxSettings = {} as const;
