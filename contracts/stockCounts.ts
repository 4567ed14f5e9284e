export const stockCountsApi = {};
