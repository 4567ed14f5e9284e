export const m075Accounts = `SELECT 1`;
