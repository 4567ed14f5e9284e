export function useOrderNotifications(): void {}
