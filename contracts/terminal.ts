export const terminalApi = {};
