export const m015Images = `SELECT 1`;
