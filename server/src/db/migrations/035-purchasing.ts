export const m035Purchasing = `SELECT 1`;
