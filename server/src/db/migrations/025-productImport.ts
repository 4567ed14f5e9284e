export const m025ProductImport = `SELECT 1`;
