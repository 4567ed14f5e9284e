export const productImportApi = {};
