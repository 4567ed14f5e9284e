export const offlineSalesApi = {};
