export const m110Wholesale = `SELECT 1`;
