export const m012Team = `SELECT 1`;
