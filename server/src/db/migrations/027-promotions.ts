export const m027Promotions = `SELECT 1`;
