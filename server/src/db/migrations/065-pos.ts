export const m065Pos = `SELECT 1`;
