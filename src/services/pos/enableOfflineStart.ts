/** An installed app already starts with no connection. */
export function enableOfflineStart(): void {}
