export const taxSettingsApi = {};
