export const quotesApi = {};
