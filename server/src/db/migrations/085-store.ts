export const m085Store = `SELECT 1`;
