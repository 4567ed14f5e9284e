export const campaignsApi = {};
