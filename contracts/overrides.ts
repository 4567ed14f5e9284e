export const overridesApi = {};
