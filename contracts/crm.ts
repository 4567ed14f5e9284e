export const crmApi = {};
