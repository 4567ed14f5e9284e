export const m100Reports = `SELECT 1`;
