export const m090Crm = `SELECT 1`;
