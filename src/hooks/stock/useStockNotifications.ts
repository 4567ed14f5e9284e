export function useStockNotifications(): void {}
