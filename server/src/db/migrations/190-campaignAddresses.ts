export const m190CampaignAddresses = `
-- Each claim looks for an earlier message of its campaign to the same address.
CREATE INDEX ON campaign_recipients (campaign_id, email) WHERE email IS NOT NULL;
`;
