export const accountsApi = {};
