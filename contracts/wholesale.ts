export const wholesaleApi = {};
