export const stockApi = {};
