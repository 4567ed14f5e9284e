export const m200RareFilterIndexes = `
-- A filter that matches few rows would otherwise read its whole period. A counter sale is in neither index.
CREATE INDEX ON sales (branch_id, channel, sold_at, id) WHERE channel <> 'pos';
CREATE INDEX ON audit_events (business_id, entity, occurred_at, id)
  WHERE entity NOT IN ('sale', 'document', 'stockLot', 'price');
`;
